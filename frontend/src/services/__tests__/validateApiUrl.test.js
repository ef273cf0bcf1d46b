import { validateApiUrl } from '../validateApiUrl';

test.each(['http://api.example.com', 'api.example.com', '', undefined])('rejects %p in a release build', (apiUrl) => {
  expect(() => validateApiUrl(apiUrl, { isRelease: true })).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});

test('accepts HTTPS in a release build', () => {
  expect(() => validateApiUrl('https://api.example.com', { isRelease: true })).not.toThrow();
});

test('accepts HTTP in a debug build', () => {
  expect(() => validateApiUrl('http://127.0.0.1:3000', { isRelease: false })).not.toThrow();
});
