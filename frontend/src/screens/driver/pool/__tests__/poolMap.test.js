import { fireEvent, screen } from '@testing-library/react-native';
import { buildDriver, buildJob, buildPage } from '../../../../__tests__/support/builders';
import { pressButton, pressControl, renderApp } from '../../../../__tests__/support/renderApp';

async function renderMap(routes) {
  await renderApp({ user: buildDriver(), routes });
  await pressControl('radio', 'Map');
  await fireEvent(await screen.findByTestId('map'), 'layout', { nativeEvent: { layout: { width: 390, height: 640 } } });
}

test('shows the card of a job when its price pin is pressed', async () => {
  await renderMap({ 'GET /pool': buildPage([buildJob({ earnings: 6500 })]) });

  await pressButton("€65 · Malta Airport to St Julian's");

  expect(await screen.findByText('€65.00')).toBeOnTheScreen();
});

test('steps through the jobs that share a pickup', async () => {
  await renderMap({ 'GET /pool': buildPage([buildJob({ dropoffArea: 'Mdina' }), buildJob({ dropoffArea: 'Qawra' })]) });
  await pressButton(/2 jobs · Malta Airport/);

  await pressButton('Next job · 1 of 2');

  expect(await screen.findByText('Qawra')).toBeOnTheScreen();
});

test('includes the jobs of later pages', async () => {
  await renderMap({
    'GET /pool': ({ params }) => buildPage([buildJob()], { nextCursor: params.cursor ? null : 'second-page' }),
  });

  expect(await screen.findByRole('button', { name: /2 jobs · Malta Airport/ })).toBeOnTheScreen();
});
