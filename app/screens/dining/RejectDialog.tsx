import { rejection, tableName } from '@wedding/contract';
import { Text } from 'react-native-paper';
import { LostRaceDialog } from '../../components/dining/LostRaceDialog';
import { guestName } from '../../components/dining/RequestCard';
import { TextField } from '../../components/forms/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { FormDialog } from '../FormDialog';
import { useDecision, type DecisionProps } from './decision';

export function RejectDialog(props: DecisionProps) {
  const { request, onClose } = props;
  const seated = request.status === 'confirmed';
  const { send, checking, winner } = useDecision(props);
  const form = useServerForm({
    schema: rejection,
    initial: { action: 'reject', from: seated ? 'confirmed' : 'pending', reason: '' },
    save: (command) => send(command),
  });
  if (winner) return <LostRaceDialog winner={winner} onClose={onClose} />;

  return (
    <FormDialog
      title={t(seated ? 'dashboard.unseatTitle' : 'dashboard.rejectTitle', { name: guestName(request) })}
      yes={t(seated ? 'dashboard.unseatAction' : 'dashboard.reject')}
      {...{ form, onClose, checking }}
    >
      {seated ? (
        <Text>{t('dashboard.unseatBody', { table: tableName(request.tableLabel ?? '') })}</Text>
      ) : null}
      <TextField
        control={form.control}
        name="reason"
        label={t(seated ? 'dashboard.reason' : 'dashboard.reasonOptional')}
        hint={t('dashboard.reasonHint')}
        onSubmitEditing={form.submit}
      />
    </FormDialog>
  );
}
