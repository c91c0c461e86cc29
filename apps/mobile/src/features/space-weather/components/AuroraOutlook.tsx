import { radii, Row, Stack, Text, useLayout } from '@orbitling/ui';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { useNow } from '../../../platform/useNow';
import { getTonightDarkHours } from '../../observer-location/dark-hours.rules';
import { ObserverLocationChip } from '../../observer-location/ObserverLocationChip';
import { useObserverLocation } from '../../observer-location/useObserverLocation';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { findRequiredKp, getAuroraChance, getHemisphere } from '../aurora.rules';
import { spaceWeatherMessages as messages } from '../space-weather.messages';

const IMAGE_ASSETS = { north: 'auroras/aurora-hunt', south: 'auroras/southern-lights' };

export function AuroraOutlook({ kp }: { kp: number | null }): ReactElement {
  const { isCompact } = useLayout();
  const now = useNow();
  const location = useObserverLocation();
  const hasDarkNight = useMemo(() => getTonightDarkHours(now, location) !== null, [location, now]);
  const hemisphere = getHemisphere(location);
  const { title, getAdvice } = messages.chances[getAuroraChance(kp, location, hasDarkNight)];
  const detail = messages.auroraChance(location.cityName);
  const advice = `${getAdvice(hemisphere)} ${messages.requiredKp(location.cityName, findRequiredKp(location))}`;
  const readAloud = useReadAloud([detail, title, advice], { isRequestOnly: true });

  return (
    <>
      <Row>
        {!isCompact && <Illustration asset={IMAGE_ASSETS[hemisphere]} size={64} fit="cover" style={styles.picture} />}
        <Stack isFlexible>
          <PanelHeading title={title} detail={detail} readAloud={readAloud} />
        </Stack>
      </Row>
      <Text color="reading">{advice}</Text>
      <Text variant="caption" color="muted">
        {messages.estimateNote}
      </Text>
      <Row>
        <ObserverLocationChip />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radii.button },
});
