import { screen } from '@testing-library/react-native';
import { openRoute, passParentGate, pressButton, pressControl, renderApp } from '../../../test/support/render-app';
import { RecordStore } from '../../platform/records/record.store';
import { SETTINGS_RECORD } from './settings.repository';

async function deleteAllData() {
  await pressButton('Delete all data');
  await passParentGate();
  await pressButton('Delete everything');
}

test('changed preferences are saved', async () => {
  const { services } = await renderApp({ scenario: 'empty', route: 'Settings' });

  await pressControl('switch', /Sound/);
  await pressControl('radio', 'Imperial');
  await pressControl('radio', 'Large');
  await pressControl('switch', /Reduced motion/);

  expect(new RecordStore(services.storage).read(SETTINGS_RECORD)).toEqual({
    isSoundEnabled: false,
    isReducedMotion: false,
    textSize: 'large',
    unitSystem: 'imperial',
  });
});

test('the largest text size doubles text', async () => {
  await renderApp({ scenario: 'empty', route: 'Settings' });

  await pressControl('radio', 'Largest');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ fontSize: 44 });
});

test.each([
  [1.5, 33],
  [3.1, 44],
])('a system font scale of %d makes a title %d points', async (systemFontScale, fontSize) => {
  await renderApp({ scenario: 'empty', route: 'Settings', systemFontScale });

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ fontSize });
});

test('a subscriber sees the renewal date', async () => {
  await renderApp({ scenario: 'empty', options: { billing: 'subscribed' }, route: 'Settings' });

  expect(screen.getByText('Renews on 7 January 2028')).toBeOnTheScreen();
});

test('a subscriber who is offline past the renewal date is asked to go online', async () => {
  const { services } = await renderApp({ scenario: 'empty', options: { billing: 'subscribed', network: 'offline' } });

  services.clock.setNow(new Date('2028-01-08T10:00'));
  await openRoute('Settings');

  expect(screen.getByText('Go online so we can check it')).toBeOnTheScreen();
});

test('"Manage subscription" opens the store after the parent gate', async () => {
  const { services } = await renderApp({ scenario: 'empty', options: { billing: 'subscribed' }, route: 'Settings' });

  await pressButton('Manage subscription');
  await passParentGate();

  expect(services.systemLinks.openedTargets).toEqual(['https://apps.apple.com/account/subscriptions']);
});

test('"Delete all data" leaves only the billing records', async () => {
  const { services } = await renderApp({ route: 'Settings' });

  await deleteAllData();

  expect(services.storage.getKeys().filter((key) => !key.startsWith('billing/'))).toEqual([]);
});

test('"Delete all data" does not restart the trial', async () => {
  const app = await renderApp({ scenario: 'empty', route: 'Settings' });
  app.services.clock.setNow(new Date('2027-01-12T10:00'));

  await deleteAllData();
  const { services } = await app.restart();

  expect(services.billing.getCachedEntitlement().trialEndsAtMs).toBe(Date.parse('2027-01-15T10:00'));
});

test('"Delete all data" keeps the purchase, even with the store offline', async () => {
  const app = await renderApp({ scenario: 'empty', options: { billing: 'lifetime' }, route: 'Settings' });
  app.services.options.setState({ billing: 'offline' });

  await deleteAllData();
  const { services } = await app.restart();

  expect(services.billing.getCachedEntitlement().status).toBe('lifetime');
});
