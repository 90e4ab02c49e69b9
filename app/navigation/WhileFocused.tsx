import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { layout } from '../assets/styles/layout';

const hidden = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

/** In a browser the other tabs lie beneath this one, where the Tab key would still reach them. */
export const WhileFocused = ({ children }: { children: ReactNode }) => (
  <View style={[layout.fill, !useIsFocused() && hidden]}>{children}</View>
);
