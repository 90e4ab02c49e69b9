import type { TextProps } from 'react-native';
import { Text } from 'react-native-paper';
import { useAppTheme } from '../assets/styles/theme';

export function Muted({ small, style, children, ...props }: TextProps & { small?: boolean }) {
  const { colors } = useAppTheme();
  return (
    <Text variant={small ? 'bodySmall' : 'bodyMedium'} style={[{ color: colors.grey }, style]} {...props}>
      {children}
    </Text>
  );
}
