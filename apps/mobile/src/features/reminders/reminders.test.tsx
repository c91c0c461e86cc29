import { act, screen } from '@testing-library/react-native';
import { passParentGate, pressButton, pressControl, renderApp, setAppState } from '../../../test/support/render-app';

async function enableReminder(options) {
  const { services } = await renderApp({ options, route: 'Reminders' });
  await pressControl('switch', /Mia/);
  await passParentGate();
  return services;
}

function getScheduledTimes({ notificationScheduler }) {
  return notificationScheduler.getScheduledNotifications().map(({ timeMs }) => new Date(timeMs));
}

test('a reminder is scheduled at the chosen time', async () => {
  const services = await enableReminder();

  await pressButton('Change the time for Mia');
  await pressControl('radio', 'Evening');
  await pressButton('5 minutes later');

  expect(getScheduledTimes(services)[0]).toEqual(new Date('2027-01-08T19:05'));
});

test('reminders are removed when the app locks', async () => {
  const services = await enableReminder();

  await act(async () => services.options.setState({ billing: 'expired' }));

  expect(getScheduledTimes(services)).toEqual([]);
});

test('a denied permission leads to the system settings', async () => {
  const services = await enableReminder({ notifications: 'denied' });

  await pressButton('Open settings');

  expect(services.systemLinks.openedTargets).toEqual(['settings']);
});

test('reminders start once the permission is granted in the system settings', async () => {
  const services = await enableReminder({ notifications: 'denied' });

  await setAppState('background');
  services.options.setState({ notifications: 'granted' });
  await setAppState('active');

  expect(screen.getByText('Daily at 5:00 PM')).toBeOnTheScreen();
  expect(getScheduledTimes(services)).toHaveLength(7);
});
