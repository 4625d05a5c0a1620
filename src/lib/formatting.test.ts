import { signIn } from '@test/render';
import { formatDate, formatInstant, getMonthRange, toInstant, toLocalDate } from './dates';
import { formatAmount, formatMoney } from './money';
import { formatPhone } from './phone';

const withPlainSpaces = text => text.replaceAll('\u00a0', ' ');

beforeEach(() => void signIn());

test.each([
  ['15600.00', '15,600'],
  ['12345678.50', '12,345,678.50'],
  ['999999999999.99', '999,999,999,999.99'],
  ['-400.00', '−400'],
  ['-0.00', '0'],
  ['5.5', '5.50'],
])('amount %s reads %s', (amount, expected) => {
  expect(formatAmount(amount)).toBe(expected);
});

test('money names the currency', () => {
  expect(withPlainSpaces(formatMoney('5200.00'))).toBe('KES 5,200');
});

test('a date reads day, month and year', () => {
  expect(withPlainSpaces(formatDate('2026-09-26'))).toBe('26 Sep 2026');
});

test('00:30 in Nairobi belongs to the local day', () => {
  expect(toLocalDate('2026-03-14T21:30:00Z')).toBe('2026-03-15');
});

test('an instant of the previous local day reads as yesterday', () => {
  expect(formatInstant('2026-03-09T11:05:00Z')).toBe('Yesterday, 14:05');
});

test('a past date is recorded at local noon', () => {
  expect(toInstant('2026-03-01')).toBe('2026-03-01T09:00:00.000Z');
});

test('a month ends on its last day', () => {
  expect(getMonthRange('2028-02')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
});

test.each([
  ['+254712345678', '0712 345 678'],
  ['+256712345678', '+256712345678'],
])('phone %s reads %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});
