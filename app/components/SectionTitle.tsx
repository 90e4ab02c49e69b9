import { Text } from 'react-native-paper';
import { space } from '../assets/styles/layout';

export const SectionTitle = ({ children }: { children: string }) => (
  <Text variant="titleMedium" role="heading" aria-level={2} style={{ marginTop: space.m }}>
    {children}
  </Text>
);
