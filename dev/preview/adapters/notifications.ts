import type { Notifications } from '@glosa/mobile/src/services/dependencies';

const REMINDER_KEY = 'preview.dailyReminder';

/** A page cannot schedule a notification, so this stores the request, where end-to-end tests read it. */
export const notifications: Notifications = {
  requestPermission: () => Promise.resolve(true),
  scheduleDailyReminder: (time, text) =>
    Promise.resolve(localStorage.setItem(REMINDER_KEY, JSON.stringify({ ...time, ...text }))),
  cancelDailyReminder: () => Promise.resolve(localStorage.removeItem(REMINDER_KEY)),
};
