import { screen } from '@testing-library/react-native';
import { advanceTime, openRoute, renderApp } from '../support/render-app';

function expectFixedRecord() {
  expect(screen.getByText('12.3° N')).toBeOnTheScreen();
  expect(screen.getByText('45.6° E')).toBeOnTheScreen();
  expect(screen.getByText('420 km')).toBeOnTheScreen();
}

function getLongitudeText() {
  return screen.getByText(/° [EW]$/).props.children;
}

test('online, the tracker shows latitude, longitude and altitude', async () => {
  await renderApp({ route: 'Spacecraft', options: { station: 'fixed' } });

  expectFixedRecord();
});

test('online, the position updates every 5 s', async () => {
  await renderApp({ route: 'Spacecraft' });

  for (let updateCount = 0; updateCount < 2; updateCount++) {
    const previousText = getLongitudeText();
    await advanceTime(4900);
    expect(getLongitudeText()).toBe(previousText);
    await advanceTime(110);
    expect(getLongitudeText()).not.toBe(previousText);
  }
});

test('offline after one fetch, the tracker shows the cached values with "as of"', async () => {
  const { services, restart } = await renderApp({ route: 'Spacecraft', options: { station: 'fixed' } });
  services.options.setState({ network: 'offline' });
  services.clock.setNow(new Date('2027-01-08T11:30'));

  await restart();
  await openRoute('Spacecraft');

  expect(screen.getByText('as of 10:00 AM')).toBeOnTheScreen();
  expectFixedRecord();
});
