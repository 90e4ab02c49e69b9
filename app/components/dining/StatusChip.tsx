import type { Status } from '@wedding/contract';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { IconName } from '../../assets/icons';
import { layout, radius, space } from '../../assets/styles/layout';
import { useAppTheme } from '../../assets/styles/theme';
import { t } from '../../i18n';
import { Icon } from '../Icon';

const iconOf: Record<Status, IconName> = {
  pending: 'clock-outline',
  confirmed: 'check-circle',
  rejected: 'close-circle',
  cancelled: 'cancel',
};

export function StatusChip({ status }: { status: Status }) {
  const { text, fill } = useAppTheme().statusColors[status];
  return (
    <View style={[layout.row, styles.chip, { backgroundColor: fill }]}>
      <Icon name={iconOf[status]} size={16} color={text} />
      <Text variant="labelMedium" style={{ color: text }}>
        {t(`status.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    gap: space.xs,
    borderRadius: radius.picture,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
});
