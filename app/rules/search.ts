import { plainDigits } from '@wedding/contract';
import deburr from 'lodash/deburr';

const fold = (text: string) => deburr(text.normalize('NFKD')).toLowerCase().replace(/['’]/g, '');

/** Every typed word must occur, in any order, whatever its case and accents. */
export function textMatcher(query: string) {
  const words = fold(plainDigits(query)).split(' ').filter(Boolean);
  return (text: string) => {
    if (words.length === 0) return true;
    const folded = fold(text);
    return words.every((word) => folded.includes(word));
  };
}

/** Matches a name, or a number however it is spaced, with or without its country code or leading zero. */
export function personMatcher(query: string) {
  const typed = plainDigits(query);
  const digits = /^[\d\s+().-]+$/.test(typed) ? typed.replace(/\(0\)|\D/g, '').replace(/^0+(?=\d)/, '') : '';
  const matchesText = textMatcher(query);
  return ({ firstName, lastName, phone }: { firstName: string; lastName: string; phone: string }) =>
    digits ? phone.includes(digits) : matchesText(`${firstName} ${lastName} ${phone}`);
}
