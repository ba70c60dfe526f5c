import { useEffect } from 'react';
import { logError } from '../services/logError';
import { useDependencies, useLocalization } from './contexts';
import { usePreference } from './usePreference';
import { useShowError } from './useToast';

/** Keeps the system's scheduled notification equal to the preference, in the interface language. */
export function useDailyReminder(isSignedIn: boolean): void {
  const { notifications } = useDependencies();
  const { getText } = useLocalization();
  const showError = useShowError('settings.reminder.scheduleFailed');
  const [reminderTime] = usePreference('reminderTime');

  useEffect(() => {
    if (!isSignedIn || !reminderTime) {
      notifications.cancelDailyReminder().catch(logError);
      return;
    }
    notifications
      .scheduleDailyReminder(reminderTime, {
        title: getText('settings.reminder.notificationTitle'),
        body: getText('settings.reminder.notificationBody'),
        channelName: getText('settings.reminder.title'),
      })
      .catch(showError);
  }, [getText, isSignedIn, notifications, reminderTime, showError]);
}
