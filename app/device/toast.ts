import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function toast(text: string) {
  Toast.show({ text1: text, visibilityTime: 5000 });
  AccessibilityInfo.announceForAccessibility(text);
}

export const clearToast = () => Toast.hide();
