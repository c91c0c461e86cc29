import { AnimatedText, StatRow } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import { formatDuration } from '../../../components/scene/duration.messages';
import { LIGHT_KM_PER_SECOND } from '../../../platform/astronomy.constants';
import { formatDistance } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { getDistanceOrigin } from '../body-facts.rules';
import { getDistanceKm, type Ephemeris } from '../ephemeris/position.rules';
import { solarSystemMessages as messages } from '../solar-system.messages';
import type { BodyId } from '../solar-system.types';

type LiveDistanceProps = { bodyId: BodyId; ephemeris: Ephemeris; day: SharedValue<number> };

/** Follows the timeline on the UI thread. */
export function LiveDistance({ bodyId, ephemeris, day }: LiveDistanceProps): ReactElement {
  const { unitSystem } = usePreferences();
  const originId = getDistanceOrigin(bodyId);
  const distanceKm = useDerivedValue(() => getDistanceKm(ephemeris, originId, bodyId, day.get()));
  const distanceText = useDerivedValue(() => formatDistance(distanceKm.get(), unitSystem));
  const lightTimeText = useDerivedValue(() => formatDuration(distanceKm.get() / LIGHT_KM_PER_SECOND));
  const stats = [
    { text: distanceText, label: messages.distanceLabels[originId] },
    { text: lightTimeText, label: messages.lightTime },
  ].map(({ text, label }) => ({ label, value: <AnimatedText text={text} label={label} variant="heading" /> }));
  return <StatRow stats={stats} />;
}
