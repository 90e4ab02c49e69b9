import * as Notifications from 'expo-notifications';
import { t } from '../i18n';

const channelId = 'updates';

// Without a handler, a notification that comes while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export async function askToNotify() {
  // Android 13 shows no prompt until a channel exists.
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t('appName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) await Notifications.requestPermissionsAsync();
}

/** False when the user has not allowed notifications. */
export async function notify(text: string) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (granted) {
    await Notifications.scheduleNotificationAsync({
      content: { title: t('appName'), body: text },
      trigger: { channelId },
    });
  }
  return granted;
}

export const clearNotifications = () => Notifications.dismissAllNotificationsAsync();
