import { buildDriver } from '../../../../__tests__/support/builders';
import { pressControl, renderApp } from '../../../../__tests__/support/renderApp';

export async function renderProfile({ user = buildDriver(), routes } = {}) {
  const app = await renderApp({ user, routes: { 'PATCH /me': ({ body }) => ({ ...user, ...body }), ...routes } });
  await pressControl('tab', 'Profile');
  return app;
}
