import { Equator, Horizon, Observer, type Body } from 'astronomy-engine';
import type { SkyPosition } from '../../components/scene/sky-projection.types';
import type { Coordinates } from './observer-location.types';

export function toObserver({ latitude, longitude }: Coordinates): Observer {
  return new Observer(latitude, longitude, 0);
}

export function getSkyPosition(body: Body, instant: Date, coordinates: Coordinates): SkyPosition {
  const observer = toObserver(coordinates);
  const { ra, dec } = Equator(body, instant, observer, true, true);
  const { altitude, azimuth } = Horizon(instant, observer, ra, dec);
  return { altitude, azimuth };
}
