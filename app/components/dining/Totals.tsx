import type { DiningTable, Reservation } from '@wedding/contract';
import sumBy from 'lodash/sumBy';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout } from '../../assets/styles/layout';
import { t } from '../../i18n';
import { headcount } from '../../rules/seating';
import { Muted } from '../Muted';

/** All three count people or seats, so that they can be compared at a glance. */
export function Totals({ requests, tables }: { requests: Reservation[]; tables: DiningTable[] }) {
  const waiting = requests.filter(({ status }) => status === 'pending');
  const seated = requests.filter(({ status }) => status === 'confirmed');
  const totals = [
    [t('dashboard.waiting'), headcount(waiting)],
    [t('dashboard.seated'), headcount(seated)],
    [t('dashboard.free'), sumBy(tables, 'seatsFree')],
  ] as const;

  return (
    <View testID="totals" style={layout.wrap}>
      {totals.map(([label, count]) => (
        <View key={label} accessible style={[layout.grow, layout.centred]}>
          <Text variant="titleMedium">{count}</Text>
          <Muted small>{label}</Muted>
        </View>
      ))}
    </View>
  );
}
