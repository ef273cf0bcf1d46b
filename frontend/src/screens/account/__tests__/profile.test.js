import { screen, waitFor } from '@testing-library/react-native';
import { buildDriver } from '../../../__tests__/support/builders';
import { fillField, pressButton, pressControl } from '../../../__tests__/support/renderApp';
import { renderProfile } from './support/renderProfile';

test('shows a changed name after saving', async () => {
  await renderProfile();
  await pressButton('Edit');
  await fillField('Full name', 'Ġużeppi Borg');

  await pressButton('Save');

  expect(await screen.findByText('Ġużeppi Borg')).toBeOnTheScreen();
});

test('asks before leaving a changed form', async () => {
  await renderProfile();
  await pressButton('Edit');
  await fillField('Full name', 'Luca');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows a saved vehicle with its plate in upper case', async () => {
  await renderProfile({ routes: { 'PUT /me/vehicle': ({ body }) => body } });
  await pressButton(/Mercedes V-Class/);
  await fillField('Number plate', ' abc  123');

  await pressButton('Save vehicle');

  expect(await screen.findByText(/ABC 123/)).toBeOnTheScreen();
});

test('saves the WhatsApp opt-in', async () => {
  await renderProfile();

  await pressControl('switch', 'WhatsApp reminders');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('offers no WhatsApp opt-in when the backend cannot send messages', async () => {
  await renderProfile({ user: buildDriver({ isWhatsappAvailable: false }) });

  await screen.findByText('Language');

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

test('switches the app to Turkish', async () => {
  await renderProfile();
  await pressButton(/Language/);

  await pressControl('radio', 'Türkçe');

  expect(await screen.findByRole('tab', { name: 'Takvim' })).toBeOnTheScreen();
});

test('saves the chosen language in the profile', async () => {
  const { api } = await renderProfile();
  await pressButton(/Language/);

  await pressControl('radio', 'Türkçe');

  await waitFor(() => expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { language: 'tr' } }]));
});
