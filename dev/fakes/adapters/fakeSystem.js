/** Records in `calls` what the app asked the operating system to do, as `{ name, value }`. */
export function createFakeSystem() {
  const calls = [];
  let isScreenKeptAwake = false;

  function createRecorder(name) {
    return async (value) => {
      calls.push({ name, value });
    };
  }

  return {
    openSettings: createRecorder('openSettings'),
    openUrl: createRecorder('openUrl'),
    openNavigation: createRecorder('openNavigation'),
    shareText: createRecorder('shareText'),
    copyText: createRecorder('copyText'),
    playHapticFeedback() {},
    keepScreenAwake() {
      isScreenKeptAwake = true;
      return () => {
        isScreenKeptAwake = false;
      };
    },

    calls,
    isScreenKeptAwake: () => isScreenKeptAwake,
  };
}
