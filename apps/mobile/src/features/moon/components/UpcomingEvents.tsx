import { Grid, ListRow, PressableSurface, radii, SectionTitle, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { RowThumbnail } from '../../../components/LessonLink';
import type { LocalDate } from '../../../platform/local-date.rules';
import type { ObserverLocation } from '../../observer-location/observer-location.types';
import {
  formatObserverDate,
  formatObserverDateTime,
  toObserverDate,
} from '../../observer-location/observer-time.rules';
import { getEclipseAsset, getNextLunarEclipse } from '../eclipses.rules';
import { moonMessages as messages, PHASE_MESSAGES } from '../moon.messages';
import { getNextPhases } from '../moon.rules';
import type { Eclipse } from '../moon.types';
import { PhaseIcon } from '../PhaseIcon';

const PHASE_COUNT = 4;

type UpcomingEventsProps = {
  now: Date;
  location: ObserverLocation;
  onChooseDate: (date: LocalDate) => void;
  onOpenEclipse: (body: Eclipse['body']) => void;
};

export function UpcomingEvents({ now, location, onChooseDate, onOpenEclipse }: UpcomingEventsProps): ReactElement {
  const { isLargeText } = useLayout();
  const phases = useMemo(() => getNextPhases(now, PHASE_COUNT), [now]);
  const lunarEclipse = useMemo(() => getNextLunarEclipse(now, location), [location, now]);
  return (
    <>
      <SectionTitle>{messages.comingUp}</SectionTitle>
      <Grid columnCount={isLargeText ? 1 : 2} gap="x2">
        {phases.map(({ name, instant, cycleAngle }) => (
          <PressableSurface
            key={name}
            surface="raised"
            onPress={() => onChooseDate(toObserverDate(instant, location))}
            style={styles.phase}
          >
            <PhaseIcon cycleAngle={cycleAngle} latitude={location.latitude} size={40} />
            <Stack gap="x0_5">
              <Text variant="bodyStrong" align="center">
                {PHASE_MESSAGES[name].title}
              </Text>
              <Text variant="caption" color="muted" align="center">
                {formatObserverDateTime(instant, location)}
              </Text>
            </Stack>
          </PressableSurface>
        ))}
      </Grid>
      <FlushListGroup>
        <ListRow
          leading={<RowThumbnail asset={getEclipseAsset(lunarEclipse)} />}
          title={messages.nextLunarEclipse}
          detail={formatObserverDate(lunarEclipse.instant, location, 'd MMMM yyyy')}
          onPress={() => onOpenEclipse('moon')}
        />
        <ListRow
          leading={<RowThumbnail asset="sky-events/partial-sun" />}
          title={messages.nextSolarEclipse}
          detail={messages.solarEclipseHint(location.cityName)}
          onPress={() => onOpenEclipse('sun')}
        />
      </FlushListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  phase: { flexGrow: 1, alignItems: 'center', gap: spacing.x2, padding: spacing.x3, borderRadius: radii.button },
});
