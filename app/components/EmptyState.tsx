import type { ComponentType, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import type { SvgProps } from 'react-native-svg';
import { layout, space } from '../assets/styles/layout';
import { useAppTheme } from '../assets/styles/theme';
import { Muted } from './Muted';

interface Props {
  drawing: ComponentType<SvgProps>;
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function EmptyState({ drawing: Drawing, title, hint, children }: Props) {
  const { colors } = useAppTheme();
  return (
    <View style={[layout.centred, layout.grow, styles.space]}>
      <Drawing width={200} height={150} color={colors.grey} aria-hidden />
      <Text variant="titleLarge" style={layout.centredText}>
        {title}
      </Text>
      {hint ? <Muted style={layout.centredText}>{hint}</Muted> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ space: { gap: space.m, padding: space.l } });
