import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '../assets/styles/layout';
import { useAppTheme } from '../assets/styles/theme';

export const raised = { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.18)' };

/** A rounded surface. */
export function Panel({ style, ...props }: ViewProps) {
  const { colors } = useAppTheme();
  return <View style={[styles.panel, { backgroundColor: colors.elevation.level1 }, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: { ...raised, borderRadius: radius.surface, padding: space.m, gap: space.s },
});
