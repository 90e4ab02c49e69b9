import { View } from 'react-native';
import { Text } from 'react-native-paper';
import type { IconName } from '../../assets/icons';
import { layout } from '../../assets/styles/layout';
import { t } from '../../i18n';
import { ChevronRow } from '../ChevronRow';
import { FieldNote } from './FieldNote';

interface Props {
  label: string;
  shown: string | undefined;
  onPress(): void;
  icon?: IconName;
  hint?: string;
  error?: string;
}

/** A labelled row that shows a value and opens its picker. */
export function PickerRow({ label, shown = t('common.choose'), onPress, icon, hint, error }: Props) {
  return (
    <View style={layout.tightStack}>
      <Text aria-hidden>{label}</Text>
      <ChevronRow label={shown} name={`${label}: ${shown}`} icon={icon} onPress={onPress} />
      <FieldNote error={error} hint={hint} />
    </View>
  );
}
