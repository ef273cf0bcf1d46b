import { readPosition } from '../readPosition';

test('does not read the GPS without permission', async () => {
  const location = { getPermission: async () => 'undetermined', getPosition: jest.fn() };

  expect(await readPosition(location)).toBeNull();
  expect(location.getPosition).not.toHaveBeenCalled();
});

test('resolves to null when location services are off', async () => {
  const location = { getPermission: async () => 'granted', getPosition: () => Promise.reject(new Error('Disabled')) };

  expect(await readPosition(location)).toBeNull();
});
