import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toE164 } from '../src';

test.each([
  ['+44 7400 123456', undefined],
  ['+44 (0)7400 123456', undefined],
  ['(+44) 7400-123-456', undefined],
  ['0044 7400 123456', undefined],
  ['0044 7400 123456', 'US'],
  ['011 44 7400 123456', 'US'],
  ['07400 123456', 'GB'],
  ['+44 7400 123456', 'IN'],
  ['\u202a+44\u00a07400\u2011123456\u202c', undefined],
  ['＋４４７４００１２３４５６', undefined],
  ['+४४ ७४०० १२३४५६', undefined],
  ['tel:+44.7400.123456', undefined],
] as const)('%s (picker: %s) is +447400123456', (typed, country) => {
  expect(toE164(typed, country)).toBe('+447400123456');
});

test.each(['', '07400 123456', '+44 74', '+999 123456789', 'call +447400123456', '+447400123456 ext. 2'])(
  '“%s” is no number',
  (typed) => expect(toE164(typed)).toBeUndefined(),
);

test('separators and the script of the digits never change the number', () => {
  const zero = fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50, 0xff10);
  const digit = fc.tuple(fc.integer({ min: 0, max: 9 }), fc.constantFrom('', ' ', '-', '\u200e', '\u00a0'));
  fc.assert(
    fc.property(zero, fc.array(digit, { minLength: 8, maxLength: 8 }), (base, digits) => {
      const typed = digits.map(([value, gap]) => gap + String.fromCodePoint(base + value)).join('');
      expect(toE164(`+91 98${typed}`)).toBe(`+9198${digits.map(([value]) => value).join('')}`);
    }),
    { seed: 1 },
  );
});
