import { View } from 'react-native';
import { layout } from '../assets/styles/layout';
import { t } from '../i18n';
import { ChevronRow } from './ChevronRow';
import { RoundButton } from './RoundButton';

interface Props {
  label: string;
  detail: string;
  disabled: boolean;
  onEdit(): void;
  onDelete(): void;
}

export const EditableRow = ({ label, detail, disabled, onEdit, onDelete }: Props) => (
  <View style={layout.row}>
    <View style={layout.fill}>
      <ChevronRow label={label} detail={detail} icon="pencil" onPress={onEdit} />
    </View>
    <RoundButton
      icon="delete-outline"
      name={t('common.deleteNamed', { name: label })}
      disabled={disabled}
      onPress={onDelete}
    />
  </View>
);
