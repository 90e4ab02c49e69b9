import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { messageOf, Unanswered } from '../api/failure';
import { layout } from '../assets/styles/layout';
import { useAppTheme } from '../assets/styles/theme';
import { t } from '../i18n';
import { AppButton } from './AppButton';
import { Icon } from './Icon';

export function ErrorText({ children }: { children: string }) {
  const { colors } = useAppTheme();
  return (
    <View role="alert" aria-live="assertive" style={layout.row}>
      <Icon name="alert-circle-outline" size={20} color={colors.error} />
      <Text style={[layout.fill, { color: colors.error }]}>{children}</Text>
    </View>
  );
}

/** Why something failed, with an offer to try again when the server never answered. */
export function Problem({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  if (!error) return null;
  return (
    <View style={layout.stack}>
      <ErrorText>{messageOf(error)}</ErrorText>
      {onRetry && error instanceof Unanswered ? (
        <AppButton look="tonal" label={t('common.retry')} onPress={onRetry} />
      ) : null}
    </View>
  );
}
