import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pressButton, pressControl, renderApp } from '../support/render-app';

const EXPIRED = { options: { billing: 'expired' } };

test('after the trial, tapping Learn opens the Paywall', async () => {
  await renderApp(EXPIRED);

  await pressButton(/^Playing now/);
  await pressControl('tab', 'Learn');

  expect(screen.getByRole('button', { name: 'Subscribe yearly' })).toBeOnTheScreen();
});

test('restoring with no purchase shows "No purchases found"', async () => {
  await renderApp({ ...EXPIRED, route: 'Paywall' });

  await pressButton('Restore purchases');

  expect(screen.getByText('No purchases found')).toBeOnTheScreen();
});

test('the Paywall promises Family Sharing on iOS only', async () => {
  await renderApp({ ...EXPIRED, route: 'Paywall' });

  expect(screen.queryAllByText('Family Sharing')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});
