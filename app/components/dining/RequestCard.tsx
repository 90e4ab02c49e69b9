import { fullName, isActive, tableName, type Reservation } from '@wedding/contract';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout, space } from '../../assets/styles/layout';
import { useAppTheme } from '../../assets/styles/theme';
import { t } from '../../i18n';
import { outcomeOf } from '../../i18n/reservationWords';
import { formatPhone } from '../../rules/typedValues';
import { AppButton } from '../AppButton';
import { Muted } from '../Muted';
import { Panel } from '../Panel';
import { RoundButton } from '../RoundButton';
import { StatusChip } from './StatusChip';

export type RequestAction = 'seat' | 'reject' | 'history' | 'call';

export const guestName = ({ guest }: Reservation) => (guest ? fullName(guest) : '');

interface Props {
  request: Reservation;
  preferredLabel?: string;
  fitsNowhere: boolean;
  online: boolean;
  onAction(action: RequestAction, request: Reservation): void;
}

/** Every status takes the same height, so the cards below stay put when this one is decided. */
export const RequestCard = memo(function RequestCard({
  request,
  preferredLabel,
  fitsNowhere,
  online,
  onAction,
}: Props) {
  const { colors } = useAppTheme();
  const { status, partySize, eventName, preferenceNote, guest } = request;
  // One least width for every label, so that large text wraps the row alike in every status.
  const half = { flexGrow: 1, minWidth: 88 * useWindowDimensions().fontScale };
  const name = guestName(request);
  const seated = status === 'confirmed';
  const wishes = [t('dining.party', { count: partySize })];
  if (preferredLabel) wishes.push(t('dining.prefers', { table: tableName(preferredLabel) }));

  return (
    <Panel testID="request" role="group" aria-label={name}>
      <View style={[layout.row, styles.top]}>
        <View style={layout.fill}>
          <Text variant="titleMedium">{name}</Text>
          <Muted small>{`${formatPhone(guest?.phone ?? '')} · ${eventName}`}</Muted>
        </View>
        <AppButton
          look="plain"
          icon="phone"
          label={t('dashboard.call')}
          name={t('dashboard.callNamed', { name })}
          onPress={() => onAction('call', request)}
        />
      </View>
      <Text variant="titleSmall">{wishes.join(' · ')}</Text>
      {preferenceNote ? <Text>{preferenceNote}</Text> : null}
      <View style={layout.row}>
        <StatusChip status={status} />
        <Muted small numberOfLines={1} style={[layout.fill, fitsNowhere && { color: colors.error }]}>
          {fitsNowhere ? t('dashboard.fitsNowhere') : outcomeOf(request)}
        </Muted>
      </View>
      <View style={layout.wrap}>
        <RoundButton
          icon="history"
          name={t('history.of', { name })}
          color={colors.grey}
          onPress={() => onAction('history', request)}
        />
        <AppButton
          look={seated ? 'plain' : 'no'}
          label={t(seated ? 'dashboard.unseat' : 'dashboard.reject')}
          disabled={!online || !isActive(status)}
          onPress={() => onAction('reject', request)}
          style={half}
        />
        <AppButton
          look={seated ? 'tonal' : 'yes'}
          label={t(seated ? 'dashboard.move' : 'dashboard.accept')}
          disabled={!online || !isActive(status)}
          onPress={() => onAction('seat', request)}
          style={half}
        />
      </View>
    </Panel>
  );
});

const styles = StyleSheet.create({ top: { alignItems: 'flex-start', gap: space.xs } });
