import { Text } from 'react-native-paper';
import { useAppTheme } from '../../assets/styles/theme';
import { Muted } from '../Muted';

/** The line beneath a field: its error, or else its hint. */
export function FieldNote({ error, hint }: { error?: string; hint?: string }) {
  const { colors } = useAppTheme();
  if (!error) return hint ? <Muted small>{hint}</Muted> : null;
  return (
    <Text variant="bodySmall" role="alert" aria-live="polite" style={{ color: colors.error }}>
      {error}
    </Text>
  );
}
