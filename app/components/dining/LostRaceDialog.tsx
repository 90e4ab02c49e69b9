import { refusals, type Reservation } from '@wedding/contract';
import { Text } from 'react-native-paper';
import { t } from '../../i18n';
import { outcomeOf } from '../../i18n/reservationWords';
import { AppButton } from '../AppButton';
import { DialogFrame } from '../DialogFrame';
import { StatusChip } from './StatusChip';

export const LostRaceDialog = ({ winner, onClose }: { winner: Reservation; onClose(): void }) => (
  <DialogFrame
    title={refusals.already_decided[1]}
    onClose={onClose}
    footer={<AppButton label={t('common.ok')} onPress={onClose} />}
  >
    <StatusChip status={winner.status} />
    <Text variant="bodyLarge">{outcomeOf(winner)}</Text>
  </DialogFrame>
);
