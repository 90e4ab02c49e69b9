import { rejection, tableName } from '@wedding/contract';
import { Text } from 'react-native-paper';
import { ActionDialog } from '../../components/ActionDialog';
import { LostRaceDialog } from '../../components/dining/LostRaceDialog';
import { guestName } from '../../components/dining/RequestCard';
import { TextField } from '../../components/forms/TextField';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { useOnline } from '../../stores/connection';
import { useDecision, type DecisionProps } from './decision';

export function RejectDialog(props: DecisionProps) {
  const { request, onClose } = props;
  const online = useOnline();
  const seated = request.status === 'confirmed';
  const { send, checking, winner } = useDecision(props);
  const { control, isDirty, progress, submit } = useServerForm({
    schema: rejection,
    initial: { action: 'reject', from: seated ? 'confirmed' : 'pending', reason: '' },
    save: send,
  });
  if (winner) return <LostRaceDialog winner={winner} onClose={onClose} />;

  return (
    <ActionDialog
      title={t(seated ? 'dashboard.unseatTitle' : 'dashboard.rejectTitle', { name: guestName(request) })}
      yes={t(seated ? 'dashboard.unseatAction' : 'dashboard.reject')}
      onYes={submit}
      holdOpen={isDirty}
      disabled={!online}
      {...{ onClose, progress, checking }}
    >
      {seated ? (
        <Text>{t('dashboard.unseatBody', { table: tableName(request.tableLabel ?? '') })}</Text>
      ) : null}
      <TextField
        control={control}
        name="reason"
        label={t(seated ? 'dashboard.reason' : 'dashboard.reasonOptional')}
        hint={t('dashboard.reasonHint')}
        onSubmitEditing={submit}
      />
    </ActionDialog>
  );
}
