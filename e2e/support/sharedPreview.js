// `npm run test:browser` runs its files in one process, so that they share this preview.
import { after } from 'node:test';
import { startPreview } from './preview.js';

export const preview = await startPreview();

after(() => preview.stop());
