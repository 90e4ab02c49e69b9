import { characterCount, limits, newReservation, tableName, type WeddingEvent } from '@wedding/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { PartySizeStepper } from '../../components/dining/PartySizeStepper';
import { ChoiceField } from '../../components/forms/ChoiceField';
import { ChoicePicker } from '../../components/forms/ChoicePicker';
import { TextField } from '../../components/forms/TextField';
import { Muted } from '../../components/Muted';
import { toast } from '../../device/toast';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/times';
import { FormDialog } from '../FormDialog';
import { useRead } from '../../stores/reads';
import { requestTable } from '../../stores/reservations';
import { tablesRead } from '../../stores/tables';

interface Props {
  /** The events that this guest may ask for. */
  events: [WeddingEvent, ...WeddingEvent[]];
  onClose(): void;
}

export function NewRequestDialog({ events, onClose }: Props) {
  const [eventId, setEventId] = useState(events[0].id);
  const [checking, setChecking] = useState(false);
  const tables =
    useRead(tablesRead(events[0].weddingId)).data?.filter((table) => table.eventId === eventId) ?? [];

  const form = useServerForm({
    schema: newReservation,
    initial: { partySize: 2, preferredTableId: null, preferenceNote: '' },
    fieldOf: { wrong_table: 'preferredTableId' },
    async save(request) {
      await requestTable(eventId, request, () => setChecking(true)).finally(() => setChecking(false));
      toast(t('request.sent'));
      onClose();
    },
  });
  const [partySize, note] = useWatch({ control: form.control, name: ['partySize', 'preferenceNote'] });

  return (
    <FormDialog title={t('dining.newRequest')} yes={t('request.send')} {...{ form, onClose, checking }}>
      <ChoicePicker
        label={t('request.event')}
        choices={events.map(({ id, name, localStart }) => ({
          value: id,
          label: name,
          detail: formatDateTime(localStart),
        }))}
        value={eventId}
        onChange={(picked) => {
          if (picked !== eventId) form.setValue('preferredTableId', null);
          setEventId(picked);
        }}
      />
      <PartySizeStepper
        value={partySize}
        onChange={(size) => form.setValue('partySize', size, { shouldDirty: true })}
      />
      {tables.length > 0 && tables.every(({ seats }) => seats < partySize) ? (
        <Muted role="status">{t('request.tooLarge', { count: partySize })}</Muted>
      ) : null}
      <ChoiceField
        control={form.control}
        name="preferredTableId"
        label={t('request.preference')}
        choices={[
          { value: null, label: t('request.noPreference') },
          ...tables.map(({ id, label, seats }) => ({
            value: id,
            label: tableName(label),
            detail: t('dashboard.seats', { count: seats }),
          })),
        ]}
      />
      <TextField
        control={form.control}
        name="preferenceNote"
        label={t('request.note')}
        hint={t('request.noteCount', { count: characterCount(note ?? ''), max: limits.note })}
        multiline
        numberOfLines={3}
      />
    </FormDialog>
  );
}
