import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Reminders } from '../types/reminders';

const REMINDER_ID = 'trial-reminder';

export function createPhoneReminders(): Reminders {
  // Without a handler, a reminder that falls due while the app is open is never shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent one.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async askPermission() {
      // Android shows its prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(REMINDER_ID, {
          name: 'Trial reminder',
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async schedule({ at, title, body }) {
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await Notifications.scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: at,
          channelId: REMINDER_ID,
        },
      });
    },
    cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER_ID),
  };
}
