import { joinRequest } from '@wedding/contract';
import { SubmitButton } from '../components/forms/SubmitButton';
import { TextField } from '../components/forms/TextField';
import { Page } from '../components/Page';
import { useServerForm } from '../hooks/useServerForm';
import { t } from '../i18n';
import { useOnline } from '../stores/connection';
import { joinWedding } from '../stores/weddings';

export function JoinWedding() {
  const { control, progress, submit } = useServerForm({
    schema: joinRequest,
    initial: { code: '' },
    fieldOf: { unknown_code: 'code' },
    save: ({ code }) => joinWedding(code),
  });
  return (
    <Page>
      <TextField
        control={control}
        name="code"
        label={t('weddings.code')}
        hint={t('weddings.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
        onSubmitEditing={submit}
      />
      <SubmitButton
        label={t('weddings.joinAction')}
        progress={progress}
        disabled={!useOnline()}
        onPress={submit}
      />
    </Page>
  );
}
