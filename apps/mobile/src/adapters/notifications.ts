import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import type { Notifications } from '../services/dependencies';

/** Identifies the Android channel and the notification. Scheduling an existing identifier replaces it. */
const REMINDER_ID = 'daily-reminder';

async function createChannel(name: string): Promise<void> {
  await setNotificationChannelAsync(REMINDER_ID, { name, importance: AndroidImportance.DEFAULT });
}

export const notifications: Notifications = {
  async requestPermission(channelName) {
    // Android 13 shows its permission prompt only when the app has a channel.
    await createChannel(channelName);
    return (await requestPermissionsAsync()).granted;
  },

  async scheduleDailyReminder({ hour, minute }, { title, body, channelName }) {
    await createChannel(channelName);
    await scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DAILY, channelId: REMINDER_ID, hour, minute },
    });
  },

  cancelDailyReminder: () => cancelScheduledNotificationAsync(REMINDER_ID),
};
