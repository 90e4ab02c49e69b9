import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { columnWidth, radius, space } from '../assets/styles/layout';
import { useAppTheme } from '../assets/styles/theme';

function ToastCard({ text }: { text?: string }) {
  const { colors } = useAppTheme();
  const look = { backgroundColor: colors.elevation.level3, borderLeftColor: colors.primary };
  return (
    <View role="status" style={styles.frame}>
      {text ? (
        <View style={[styles.card, look]}>
          <Text>{text}</Text>
        </View>
      ) : null}
    </View>
  );
}

const config: ToastConfig = {
  success: ({ text1, isVisible }) => <ToastCard text={isVisible ? text1 : undefined} />,
};

/** Taps pass through, so that news never blocks the control beneath it. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <View style={StyleSheet.absoluteFill} pointerEvents="none">
      <Toast config={config} topOffset={top + space.xs} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '94%', maxWidth: columnWidth, pointerEvents: 'none' },
  card: {
    padding: space.m,
    borderLeftWidth: 5,
    borderRadius: radius.picture,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.3)',
  },
});
