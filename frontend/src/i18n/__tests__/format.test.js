import { NOW } from '../../__tests__/support/builders';
import { translateErrorCode } from '../errorMessages';
import {
  formatAmount,
  formatDate,
  formatDeadline,
  formatDistance,
  formatDuration,
  formatTime,
  formatUpperCase,
} from '../format';
import { i18n } from '../index';

test.each([
  ['en', '400 m', () => formatDistance(0.404)],
  ['en', '1.0 km', () => formatDistance(0.999)],
  ['en', '1 h 34 min', () => formatDuration(94)],
  ['en', '2 h', () => formatDuration(119.7)],
  ['en', '11:40 (Istanbul)', () => formatTime(NOW, 'Europe/Istanbul')],
  ['en', '09:40', () => formatTime(NOW, 'Europe/Rome')],
  ['en', 'Wed 13 Jan, 00:30', () => formatDeadline('2027-01-12T23:30:00Z', 'Europe/Malta', NOW)],
  ['en', 'Something went wrong. Please try again.', () => translateErrorCode('unlisted_code')],
  ['tr', '11,2 km', () => formatDistance(11.2)],
  ['tr', '₺1.250,00', () => formatAmount(125000, 'TRY')],
  ['tr', '12 Oca Sal', () => formatDate('2027-01-12')],
  ['tr', '11 Oca Pzt', () => formatDate('2027-01-11')],
  ['tr', 'SIRADAKİ', () => formatUpperCase('Sıradaki')],
])('formats in %s: %s', async (language, expectedText, formatValue) => {
  await i18n.changeLanguage(language);

  expect(formatValue()).toBe(expectedText);
});
