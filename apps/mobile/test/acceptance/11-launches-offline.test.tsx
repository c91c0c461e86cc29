import { screen } from '@testing-library/react-native';
import { Illustration } from '../../src/components/Illustration';
import { isUpcoming, sortLaunches } from '../../src/features/launches/launch-list.rules';
import { BUNDLED_SCHEDULE } from '../../src/features/launches/launches.repository';
import { renderApp } from '../support/render-app';

test('offline with no cache, the bundled launches appear with rocket images', async () => {
  const { launches, updatedAt } = BUNDLED_SCHEDULE;
  const upcomingLaunches = sortLaunches(launches).filter((launch) => isUpcoming(launch, new Date(updatedAt)));

  await renderApp({ now: updatedAt, route: 'Launches', options: { network: 'offline' } });

  expect(screen.getByText(`${launches.length} launches`)).toBeOnTheScreen();
  for (const { mission, vehicleImageAsset } of upcomingLaunches.slice(0, 3)) {
    const row = screen.getAllByRole('button', { name: mission }).at(-1);
    expect(row.findByType(Illustration).props.asset).toBe(vehicleImageAsset);
  }
});
