import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { TurboModuleRegistry } from 'react-native';
import { createCrashReporter } from '../crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics instance'),
  recordError: jest.fn(),
}));

const RENDER_ERROR = new Error('Render failed');

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValue({});
});

test('passes an error to Crashlytics', () => {
  createCrashReporter().recordError(RENDER_ERROR);

  expect(recordError).toHaveBeenCalledWith('crashlytics instance', RENDER_ERROR);
});

test('does not call Firebase in a build that does not link it', () => {
  TurboModuleRegistry.get.mockReturnValue(null);

  createCrashReporter().recordError(RENDER_ERROR);

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('does not throw when Firebase is linked but not configured', () => {
  getCrashlytics.mockImplementationOnce(() => {
    throw new Error("No Firebase App '[DEFAULT]' has been created");
  });

  expect(() => createCrashReporter().recordError(RENDER_ERROR)).not.toThrow();
});
