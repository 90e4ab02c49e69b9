import { limits } from '@wedding/contract';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout } from '../../assets/styles/layout';
import { t } from '../../i18n';
import { RoundButton } from '../RoundButton';

export function PartySizeStepper({ value, onChange }: { value: number; onChange(value: number): void }) {
  return (
    <View role="group" aria-label={t('request.partySize')} style={layout.tightStack}>
      <Text>{t('request.partySize')}</Text>
      <View style={layout.row}>
        <RoundButton
          tonal
          icon="minus"
          name={t('request.fewer')}
          disabled={value <= 1}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="headlineSmall" aria-live="polite" style={[layout.fill, layout.centredText]}>
          {t('dashboard.people', { count: value })}
        </Text>
        <RoundButton
          tonal
          icon="plus"
          name={t('request.more')}
          disabled={value >= limits.partySize}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}
