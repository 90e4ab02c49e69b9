import { newTable, tableBatch, type DiningTable, type WeddingEvent } from '@wedding/contract';
import { ActionDialog } from '../../components/ActionDialog';
import { TextField } from '../../components/forms/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { editedFields } from '../../rules/editedFields';
import { typedNumber } from '../../rules/typedValues';
import { useOnline } from '../../stores/connection';
import { createTable, createTables, updateTable } from '../../stores/tables';

interface Props {
  event: WeddingEvent;
  onClose(): void;
}

const seats = typedNumber(newTable.shape.seats);
const tableForm = newTable.extend({ seats });
const batchForm = tableBatch.extend({ seats, count: typedNumber(tableBatch.shape.count) });

export function TableDialog({ event, table, onClose }: Props & { table?: DiningTable }) {
  const { control, isDirty, progress, submit } = useServerForm({
    schema: tableForm,
    initial: { label: table?.label ?? '', seats: String(table?.seats ?? 8) },
    fieldOf: { label_taken: 'label', seats_in_use: 'seats' },
    save: (values) =>
      (table ? updateTable(event, table.id, editedFields(values, table)) : createTable(event, values)).then(
        onClose,
      ),
  });
  return (
    <ActionDialog
      title={t(table ? 'tables.edit' : 'tables.add')}
      yes={t('common.save')}
      onYes={submit}
      holdOpen={isDirty}
      disabled={!useOnline()}
      {...{ onClose, progress }}
    >
      <TextField control={control} name="label" label={t('tables.label')} hint={t('tables.labelHint')} />
      <TextField
        control={control}
        name="seats"
        label={t('tables.seats')}
        inputMode="numeric"
        onSubmitEditing={submit}
      />
    </ActionDialog>
  );
}

export function TableBatchDialog({ event, onClose }: Props) {
  const { control, isDirty, progress, submit } = useServerForm({
    schema: batchForm,
    initial: { count: '', seats: '8' },
    fieldOf: { limit_reached: 'count' },
    save: (batch) => createTables(event, batch).then(onClose),
  });
  return (
    <ActionDialog
      title={t('tables.addManyTitle')}
      yes={t('tables.addAction')}
      onYes={submit}
      holdOpen={isDirty}
      disabled={!useOnline()}
      {...{ onClose, progress }}
    >
      <TextField
        control={control}
        name="count"
        label={t('tables.count')}
        hint={t('tables.countHint')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="seats"
        label={t('tables.seatsEach')}
        inputMode="numeric"
        onSubmitEditing={submit}
      />
    </ActionDialog>
  );
}
