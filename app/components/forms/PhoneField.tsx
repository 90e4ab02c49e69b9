import countryNames from 'countries-list/minimal/countries.en.min.json';
import { getLocales } from 'expo-localization';
import { getCountries, getCountryCallingCode, isSupportedCountry } from 'libphonenumber-js';
import sortBy from 'lodash/sortBy';
import { useController, type FieldValues } from 'react-hook-form';
import { t } from '../../i18n';
import type { TypedPhone } from '../../rules/typedValues';
import { ChoicePicker } from './ChoicePicker';
import type { FieldProps } from './field';
import { OutlinedInput } from './OutlinedInput';

const names: Record<string, string | undefined> = countryNames;

const countries = sortBy(
  getCountries().map((value) => ({
    value,
    label: `${names[value] ?? value} (+${getCountryCallingCode(value)})`,
  })),
  'label',
);

export function emptyPhone(): TypedPhone {
  const region = getLocales()[0].regionCode ?? '';
  return { country: isSupportedCountry(region) ? region : 'US', number: '' };
}

/** The country applies to a number in national form; one that starts with + speaks for itself. */
export function PhoneField<Typed extends FieldValues, Valid>({
  control,
  name,
}: FieldProps<Typed, Valid, TypedPhone>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange } = field;
  const phone: TypedPhone = field.value;
  return (
    <>
      <ChoicePicker
        label={t('account.country')}
        choices={countries}
        value={phone.country}
        onChange={(country) => onChange({ ...phone, country })}
      />
      <OutlinedInput
        ref={ref}
        label={t('account.phone')}
        value={phone.number}
        onChangeText={(number) => onChange({ ...phone, number })}
        error={fieldState.error?.message}
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
}
