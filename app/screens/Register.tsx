import { registration } from '@wedding/contract';
import { z } from 'zod';
import { emptyPhone, PhoneField } from '../components/forms/PhoneField';
import { SubmitButton } from '../components/forms/SubmitButton';
import { TextField } from '../components/forms/TextField';
import { Page } from '../components/Page';
import { useServerForm } from '../hooks/useServerForm';
import { t } from '../i18n';
import { typedPhone } from '../rules/typedValues';
import { register } from '../stores/session';

const schema = registration
  .extend({ phone: typedPhone, confirmation: z.string().normalize('NFKC') })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ['confirmation'],
    error: t('account.confirmationDiffers'),
    // Reported together with the other fields' errors, not after them.
    when: () => true,
  });

const secret = { secureTextEntry: true, autoCapitalize: 'none', autoComplete: 'new-password' } as const;

export function Register() {
  const { control, progress, submit } = useServerForm({
    schema,
    initial: { phone: emptyPhone(), firstName: '', lastName: '', password: '', confirmation: '' },
    fieldOf: { phone_taken: 'phone' },
    save: ({ phone, firstName, lastName, password }) => register({ phone, firstName, lastName, password }),
  });
  return (
    <Page>
      <PhoneField control={control} name="phone" />
      <TextField
        control={control}
        name="firstName"
        label={t('account.firstName')}
        autoComplete="given-name"
      />
      <TextField control={control} name="lastName" label={t('account.lastName')} autoComplete="family-name" />
      <TextField
        control={control}
        name="password"
        label={t('account.password')}
        hint={t('account.passwordHint')}
        {...secret}
      />
      <TextField
        control={control}
        name="confirmation"
        label={t('account.confirmation')}
        onSubmitEditing={submit}
        {...secret}
      />
      <SubmitButton label={t('account.next')} progress={progress} onPress={submit} />
    </Page>
  );
}
