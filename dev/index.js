// Entry point of the browser preview: the phone app with fake adapters.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createPreviewApp } from './preview/createPreviewApp';
import { PreviewShell } from './preview/PreviewShell';

const MIN_SHELL_WIDTH = 860;

// The shell loads this same page in a phone-sized iframe, where the condition is false.
const isShell = window.self === window.top && window.innerWidth >= MIN_SHELL_WIDTH;

registerRootComponent(isShell ? PreviewShell : createPreviewApp());
