import { StyleSheet, View } from 'react-native';

/** Catches a tap outside a dialog or menu. It takes no focus: the keyboard has Escape. */
export const Backdrop = ({ onPress }: { onPress?: () => void }) => (
  <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onPress} />
);
