import * as Notifications from 'expo-notifications';

export interface Reminder {
  date: Date;
  title: string;
  body: string;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the user has not answered it. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Replaces every scheduled reminder. */
  schedule(reminders: Reminder[]): Promise<void>;
}

const CHANNEL_ID = 'daily-reminder';

export function createReminders(): Reminders {
  return {
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists. On iOS this call does nothing.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Daily reminder',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    async schedule(reminders) {
      await Notifications.cancelAllScheduledNotificationsAsync();
      for (const { date, title, body } of reminders) {
        // iOS rejects a date that has passed.
        if (date.getTime() <= Date.now()) continue;
        await Notifications.scheduleNotificationAsync({
          content: { title, body },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
        });
      }
    },
  };
}
