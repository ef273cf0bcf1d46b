import { getSignFontSize } from '../signFontSize';

const SIGN_SIZE = { width: 358, height: 600 };

test('sizes a name by its longest word', () => {
  expect(getSignFontSize('Al Wolfeschlegel', SIGN_SIZE)).toBe(getSignFontSize('Wolfeschlegel', SIGN_SIZE));
});

test('shrinks a name whose lines would not fit the height', () => {
  expect(getSignFontSize('Ana Ana Ana Ana Ana Ana', SIGN_SIZE)).toBeLessThan(getSignFontSize('Ana', SIGN_SIZE));
});
