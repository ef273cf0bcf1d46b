// Each scenario has a new user, whose phone has nothing cached.
const LIST_PATHS = /^\/(pool|notifications|me\/.+)/;

async function captureDriverTabs({ phone, backend, captureState }, stateSuffix, expectedText) {
  await phone.startApp(await backend.registerDriver());
  for (const tab of ['Pool', 'Calendar', 'Earnings', 'Posted']) {
    await phone.selectTab(tab);
    await captureState(`${tab.toLowerCase()}-${stateSuffix}`, expectedText);
  }
  await phone.pressButtons('Notifications');
  await captureState(`notifications-${stateSuffix}`, expectedText);
}

export const DATA_STATE_SCENARIOS = {
  loading: async (context) => {
    await context.phone.holdRequests(LIST_PATHS);
    await captureDriverTabs(context, 'loading', 'Loading');
  },

  error: async (context) => {
    await context.phone.failRequests(LIST_PATHS);
    await captureDriverTabs(context, 'error', 'This didn’t load');
  },

  empty: async (context) => {
    await context.phone.stubRequests(/^\/pool/, { items: [], nextCursor: null });
    await captureDriverTabs(context, 'empty', /^No .*jobs|^Nothing here yet/);
  },

  'empty-agency': async ({ phone, backend, captureState }) => {
    await phone.startApp(await backend.registerAgency());
    await phone.pressButtons('Fleet');
    await captureState('fleet-empty', 'No drivers yet');
    await phone.pressButtons('Back');
    await phone.setOffline(true);
    await phone.selectTab(/Done$/);
    await captureState('posted-not-cached', 'This isn’t saved on your phone');
  },

  launch: async ({ phone, backend, captureState }) => {
    await phone.holdRequests(/^\/me$/);
    await phone.startApp(await backend.registerDriver());
    await captureState('splash', 'Loading');
  },

  crash: async ({ phone, backend, captureState }) => {
    await phone.stubRequests(/^\/pool/, { items: [null], nextCursor: null });
    await phone.startApp(await backend.registerDriver());
    await captureState('crash', 'Restart');
  },
};
