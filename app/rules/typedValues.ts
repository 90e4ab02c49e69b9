import { plainDigits, toE164 } from '@wedding/contract';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { t } from '../i18n';

/** A number field's text, read for the rule that the server holds it to. */
export const typedNumber = (rule: z.ZodNumber) =>
  z
    .string()
    .transform((text) => (text.trim() ? Number(plainDigits(text)) : NaN))
    .pipe(rule);

export interface TypedPhone {
  country: CountryCode;
  number: string;
}

export const typedPhone = z.custom<TypedPhone>().transform(({ number, country }, context) => {
  const phone = toE164(number, country);
  if (!phone) context.addIssue(t('account.phoneInvalid'));
  return phone ?? z.NEVER;
});

export const formatPhone = (phone: string) =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
