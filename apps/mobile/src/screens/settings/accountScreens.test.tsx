import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../test/pressButton';
import { renderApp, renderSignedInApp } from '../../../test/renderApp';
import { createTestDependencies } from '../../../test/testDependencies';
import type { TimeOfDay } from '../../services/dependencies';

/** Returns the state of the system's notification scheduler. */
async function renderSettings({ areNotificationsAllowed = true } = {}): Promise<{ time: TimeOfDay | null }> {
  const scheduler: { time: TimeOfDay | null } = { time: null };
  await renderSignedInApp(
    createTestDependencies({
      notifications: {
        requestPermission: async () => areNotificationsAllowed,
        scheduleDailyReminder: async (time) => void (scheduler.time = time),
        cancelDailyReminder: async () => void (scheduler.time = null),
      },
    }),
  );
  fireEvent.press(screen.getByLabelText('Profile'));
  await pressButton('Settings');
  return scheduler;
}

it('shows "No connection" when signing in offline', async () => {
  renderApp();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), ' Reader@Example.com ');
  fireEvent.changeText(screen.getByLabelText('Password'), 'test-password');

  await pressButton('Sign in');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

it('refuses a new password of 7 characters', async () => {
  renderApp();
  fireEvent.press(await screen.findByRole('radio', { name: 'Sign up' }));
  fireEvent.changeText(screen.getByLabelText('Password'), '1234567');

  await pressButton('Sign up');

  expect(await screen.findByText('The password must be at least 8 characters')).toBeOnTheScreen();
});

it('schedules the daily reminder at the chosen time', async () => {
  const scheduler = await renderSettings();
  await pressButton(/Daily reminder/);
  await pressButton('Later hour');
  await pressButton('Earlier minute');

  await pressButton('Turn on reminder');

  await waitFor(() => expect(scheduler.time).toEqual({ hour: 21, minute: 45 }));
});

it('leaves the reminder off when notifications are not allowed', async () => {
  const scheduler = await renderSettings({ areNotificationsAllowed: false });
  await pressButton(/Daily reminder/);

  await pressButton('Turn on reminder');

  expect(await screen.findByRole('button', { name: 'Open phone settings' })).toBeOnTheScreen();
  expect(scheduler.time).toBeNull();
});

it('enables account deletion only after DELETE is typed', async () => {
  await renderSettings();
  await pressButton('Delete account');
  const field = await screen.findByLabelText('Type DELETE to confirm');
  expect(screen.getByLabelText('Delete account')).toBeDisabled();

  fireEvent.changeText(field, 'DELETE');

  await waitFor(() => expect(screen.getByLabelText('Delete account')).toBeEnabled());
});
