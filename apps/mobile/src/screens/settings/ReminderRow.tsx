import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import { useDependencies, useLocalization } from '../../hooks/contexts';
import { usePreference } from '../../hooks/usePreference';
import { useSheet } from '../../hooks/useSheet';
import type { TimeOfDay } from '../../services/dependencies';
import { logError } from '../../services/logError';
import { formatTimeOfDay, TimeStepper } from './TimeStepper';

const DEFAULT_REMINDER_TIME: TimeOfDay = { hour: 20, minute: 0 };

function ReminderForm({ onSaved }: { onSaved: () => void }): ReactNode {
  const { getText } = useLocalization();
  const { notifications } = useDependencies();
  const [reminderTime, setReminderTime] = usePreference('reminderTime');
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { time: reminderTime ?? DEFAULT_REMINDER_TIME },
  });
  const error = formState.errors.root;

  function saveTime(time: TimeOfDay | null): void {
    setReminderTime(time);
    onSaved();
  }

  async function enableReminder({ time }: { time: TimeOfDay }): Promise<void> {
    try {
      if (await notifications.requestPermission(getText('settings.reminder.title'))) saveTime(time);
      else setError('root', { type: 'permission', message: getText('settings.reminder.permissionDenied') });
    } catch (requestError) {
      logError(requestError);
      setError('root', { message: getText('settings.reminder.scheduleFailed') });
    }
  }

  return (
    <>
      <AppText color="textMuted">{getText('settings.reminder.message')}</AppText>
      <Controller
        control={control}
        name="time"
        render={({ field }) => <TimeStepper value={field.value} onChange={field.onChange} />}
      />
      {error?.message !== undefined && <InlineError message={error.message} />}
      {error?.type === 'permission' && (
        <Button
          label={getText('settings.reminder.openSystemSettings')}
          variant="secondary"
          onPress={() => void Linking.openSettings().catch(logError)}
        />
      )}
      <Button
        label={getText(reminderTime ? 'common.save' : 'settings.reminder.turnOn')}
        isBusy={formState.isSubmitting}
        onPress={() => void handleSubmit(enableReminder)()}
      />
      {reminderTime && (
        <Button
          label={getText('settings.reminder.turnOff')}
          variant="neutral"
          onPress={() => saveTime(null)}
        />
      )}
    </>
  );
}

export function ReminderRow(): ReactNode {
  const { getText } = useLocalization();
  const [reminderTime] = usePreference('reminderTime');
  const sheet = useSheet();
  const title = getText('settings.reminder.title');
  return (
    <>
      <ListRow
        icon="notifications-outline"
        label={title}
        value={reminderTime ? formatTimeOfDay(reminderTime) : getText('settings.reminder.off')}
        hasChevron
        onPress={sheet.openSheet}
      />
      <Sheet controller={sheet} title={title}>
        <ReminderForm onSaved={sheet.closeSheet} />
      </Sheet>
    </>
  );
}
