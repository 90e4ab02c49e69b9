import { ActivityIndicator, View } from 'react-native';
import { layout, space } from '../assets/styles/layout';
import { useAppTheme } from '../assets/styles/theme';
import { t } from '../i18n';
import { Problem } from './Problem';

/** Stands in for data that has not come: a spinner, or why it will not. */
export function Pending({ error, refresh }: { error?: unknown; refresh?: () => void }) {
  const { colors } = useAppTheme();
  return (
    <View style={[layout.column, layout.grow, { justifyContent: 'center', padding: space.l }]}>
      {error ? (
        <Problem error={error} onRetry={refresh} />
      ) : (
        <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
      )}
    </View>
  );
}
