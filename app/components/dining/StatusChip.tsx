import type { Status } from '@wedding/contract';
import type { IconName } from '../../assets/icons';
import { useAppTheme } from '../../assets/styles/theme';
import { t } from '../../i18n';
import { Tag } from '../Tag';

const iconOf: Record<Status, IconName> = {
  pending: 'clock-outline',
  confirmed: 'check-circle',
  rejected: 'close-circle',
  cancelled: 'cancel',
};

export const StatusChip = ({ status }: { status: Status }) => (
  <Tag icon={iconOf[status]} label={t(`status.${status}`)} colors={useAppTheme().statusColors[status]} />
);
