import { isActive, type Reservation } from '@wedding/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout, space } from '../../assets/styles/layout';
import { t } from '../../i18n';
import { answerFor } from '../../i18n/reservationWords';
import { AppButton } from '../AppButton';
import { Muted } from '../Muted';
import { Panel } from '../Panel';
import { StatusChip } from './StatusChip';

interface Props {
  reservation: Reservation;
  /** When and where, unless the event is gone. */
  occasion?: string;
  online: boolean;
  onHistory(): void;
  onCancel(): void;
}

export function OwnReservationCard({ reservation, occasion, online, onHistory, onCancel }: Props) {
  const { eventName, status, partySize, preferenceNote } = reservation;
  return (
    <Panel testID="own-reservation" style={styles.roomy}>
      <View>
        <Text variant="titleMedium">{eventName}</Text>
        {occasion ? <Muted>{occasion}</Muted> : null}
      </View>
      <View aria-live="polite" style={styles.answer}>
        <StatusChip status={status} />
        <Text variant={status === 'confirmed' ? 'headlineLarge' : 'titleLarge'}>
          {answerFor(reservation)}
        </Text>
      </View>
      <Text>{t('dining.party', { count: partySize })}</Text>
      {preferenceNote ? <Muted>{preferenceNote}</Muted> : null}
      <View style={[layout.wrap, styles.actions]}>
        <AppButton look="plain" icon="history" label={t('history.title')} onPress={onHistory} />
        {isActive(status) ? (
          <AppButton look="plain" label={t('dining.cancel')} disabled={!online} onPress={onCancel} />
        ) : null}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  roomy: { padding: space.l, paddingBottom: space.s },
  answer: { gap: space.s, marginTop: space.xs },
  actions: { justifyContent: 'space-between', marginHorizontal: -space.m },
});
