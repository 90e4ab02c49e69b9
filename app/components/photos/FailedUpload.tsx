import { View } from 'react-native';
import { layout } from '../../assets/styles/layout';
import { t } from '../../i18n';
import { Panel } from '../Panel';
import { ErrorText } from '../Problem';
import { RoundButton } from '../RoundButton';

interface Props {
  name: string;
  problem: string;
  onRetry?: () => void;
  onDismiss(): void;
}

export const FailedUpload = ({ name, problem, onRetry, onDismiss }: Props) => (
  <Panel style={layout.row}>
    <View style={layout.fill}>
      <ErrorText>{t('uploads.failed', { name, problem })}</ErrorText>
    </View>
    {onRetry ? <RoundButton icon="refresh" name={t('uploads.retry', { name })} onPress={onRetry} /> : null}
    <RoundButton icon="close" name={t('uploads.dismiss', { name })} onPress={onDismiss} />
  </Panel>
);
