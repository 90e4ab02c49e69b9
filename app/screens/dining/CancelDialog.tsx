import { tableName, type Reservation } from '@wedding/contract';
import { Text } from 'react-native-paper';
import { ActionDialog } from '../../components/ActionDialog';
import { LostRaceDialog } from '../../components/dining/LostRaceDialog';
import { useAction } from '../../hooks/useAction';
import { useCommand } from '../../hooks/useCommand';
import { t } from '../../i18n';
import { useOnline } from '../../stores/connection';

export function CancelDialog({ reservation, onClose }: { reservation: Reservation; onClose(): void }) {
  const online = useOnline();
  const { send, checking, winner } = useCommand(reservation, onClose);
  const { run, ...progress } = useAction(() => send({ action: 'cancel' }));
  if (winner) return <LostRaceDialog winner={winner} onClose={onClose} />;

  const { eventName: event, tableLabel } = reservation;
  return (
    <ActionDialog
      title={t('dining.cancelTitle')}
      yes={t('dining.cancel')}
      no={t('dining.keep')}
      onYes={run}
      disabled={!online}
      {...{ onClose, progress, checking }}
    >
      <Text>
        {tableLabel
          ? t('dining.cancelConfirmed', { event, table: tableName(tableLabel) })
          : t('dining.cancelPending', { event })}
      </Text>
    </ActionDialog>
  );
}
