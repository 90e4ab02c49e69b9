import { newWedding } from '@wedding/contract';
import { getCalendars } from 'expo-localization';
import uniqBy from 'lodash/uniqBy';
import { ChoiceField } from '../components/forms/ChoiceField';
import { SubmitButton } from '../components/forms/SubmitButton';
import { TextField } from '../components/forms/TextField';
import { Page } from '../components/Page';
import { useServerForm } from '../hooks/useServerForm';
import { t } from '../i18n';
import { useOnline } from '../stores/connection';
import { useRead } from '../stores/reads';
import { createWedding, timezonesRead } from '../stores/weddings';

export function CreateWedding() {
  const phoneZone = getCalendars()[0].timeZone ?? 'UTC';
  const known = useRead(timezonesRead()).data ?? [];
  // The phone may know its zone by an older name than the list does.
  const zones = uniqBy([...known, { name: phoneZone, places: '' }], 'name');
  const { control, progress, submit } = useServerForm({
    schema: newWedding,
    initial: { title: '', timezone: phoneZone },
    save: createWedding,
  });
  return (
    <Page>
      <TextField control={control} name="title" label={t('weddings.name')} hint={t('weddings.nameHint')} />
      <ChoiceField
        control={control}
        name="timezone"
        label={t('weddings.timezone')}
        hint={t('weddings.timezoneHint')}
        choices={zones.map(({ name, places }) => ({
          value: name,
          label: name.replaceAll('_', ' '),
          detail: places,
        }))}
      />
      <SubmitButton
        label={t('weddings.createAction')}
        progress={progress}
        disabled={!useOnline()}
        onPress={submit}
      />
    </Page>
  );
}
