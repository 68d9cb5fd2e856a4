import fc from 'fast-check';
import { parsePhone } from '../../src/domain/phone';

test.each([
  ['(020) 7946 0104', '02079460104'],
  ['+44 (0)20 7946 0104', '+442079460104'],
  ['(+44) 7700.900.101', '+447700900101'],
  ['Tel: 555 0101 (mum)', '5550101'],
  ['๐๘๑-๐๐๐-๐๑๐๑', '0810000101'],
])('parsePhone reads %j', (text, phone) => {
  expect(parsePhone(text)).toBe(phone);
});

test.each([
  '',
  '55010',
  '1234567890123456',
  '4,47701E+11',
  '555 0101 ext. 12',
  '550101; 550102',
  '20260001@example.org',
])('parsePhone rejects %j', (text) => {
  expect(parsePhone(text)).toBeNull();
});

test('parsePhone keeps every digit whatever separates them', () => {
  const digitsArbitrary = fc.array(fc.nat(9), { minLength: 6, maxLength: 15 });
  fc.assert(
    fc.property(digitsArbitrary, fc.constantFrom('', ' ', '-', '.', '\u00a0'), (digits, separator) => {
      expect(parsePhone(digits.join(separator))).toBe(digits.join(''));
    }),
    { seed: 20270315 },
  );
});
