import { Callout, ListRow, StatRow, Text, useAnnouncement, type ForegroundColor } from '@orbitling/ui';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { Countdown } from '../../../components/Countdown';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { Illustration } from '../../../components/Illustration';
import { PanelColumns } from '../../../components/scene/PanelColumns';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { getConstellation } from '../../constellations/catalog.rules';
import { ConstellationPicture } from '../../constellations/components/ConstellationPicture';
import { PhaseIcon } from '../../moon/PhaseIcon';
import type { ObserverLocation } from '../../observer-location/observer-location.types';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { formatSpeed } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { meteorShowersMessages as messages } from '../meteor-showers.messages';
import type { ShowerForecast, Visibility } from '../meteor-showers.types';
import { findBedtimeSample, isWatchable } from '../shower-forecast.rules';
import { getActivePeriod } from '../shower-peaks.rules';

const PICTURE_SIZE = 48;

const VERDICT_COLORS: Record<Visibility, ForegroundColor> = {
  good: 'success',
  'low-radiant': 'primary',
  'below-horizon': 'information',
  'no-dark-sky': 'information',
};

type ShowerDetailsProps = { forecast: ShowerForecast; now: Date; location: ObserverLocation };

export function ShowerDetails({ forecast, now, location }: ShowerDetailsProps): ReactElement {
  const { shower, instant, visibility, moonPhase, moonlight } = forecast;
  const { unitSystem } = usePreferences();
  const constellation = getConstellation(shower.constellationId);
  const peakNight = messages.peakNight(forecast);
  const verdict = messages.verdict(forecast, location);
  const bedtimeSample = findBedtimeSample(forecast);
  const readAloud = useReadAloud([shower.name, shower.story, peakNight, verdict.title, verdict.text]);
  useAnnouncement(`${shower.name}. ${verdict.title}`);

  return (
    <PanelColumns
      leading={
        <>
          <PanelHeading title={shower.name} detail={peakNight} readAloud={readAloud} />
          {now < instant ? (
            <Countdown target={instant} />
          ) : (
            <Callout icon={StarIcon} color="primary" title={messages.peakingTitle} text={messages.peakingText} />
          )}
          <Callout
            icon={isWatchable(visibility) ? EyeIcon : undefined}
            color={VERDICT_COLORS[visibility]}
            {...verdict}
          />
          {bedtimeSample && (
            <Callout
              icon={ClockIcon}
              color="violet"
              title={messages.bedtimeTitle}
              text={messages.bedtimeText(bedtimeSample, location)}
            />
          )}
        </>
      }
    >
      <Text color="reading">{shower.story}</Text>
      <StatRow
        stats={[
          { value: messages.hourlyRate(shower.zenithalHourlyRate), label: messages.perfectRate },
          { value: formatSpeed(shower.speedKmPerSecond, unitSystem), label: messages.speed },
        ]}
      />
      <FlushListGroup>
        <ListRow
          leading={
            <ConstellationPicture
              constellation={constellation}
              size={PICTURE_SIZE}
              isFigureShown={constellation.hasFigure}
            />
          }
          title={messages.radiant(constellation.name)}
          detail={messages.radiantDetail}
        />
        <ListRow
          leading={<PhaseIcon cycleAngle={moonPhase.cycleAngle} latitude={location.latitude} size={PICTURE_SIZE} />}
          title={messages.moonTitle(moonPhase.illuminatedFraction)}
          detail={isWatchable(visibility) ? messages.moonlight[moonlight] : undefined}
        />
        <ListRow
          leading={<Illustration asset={`objects/${shower.parentKind}`} size={PICTURE_SIZE} />}
          title={shower.parentBody}
          detail={messages.parentBody}
        />
        <ListRow
          leading={<Illustration asset="objects/meteor" size={PICTURE_SIZE} />}
          title={messages.activePeriod(getActivePeriod(forecast), location)}
          detail={messages.peakTime(instant, location)}
        />
      </FlushListGroup>
    </PanelColumns>
  );
}
