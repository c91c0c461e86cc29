import { Card, Grid, Pill, Screen, SectionTitle, Stack, StatRow, Text, useLayout } from '@orbitling/ui';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { Illustration } from '../../components/Illustration';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHasColumns } from '../../components/useHasColumns';
import { useTileColumnCount } from '../../components/useTileColumnCount';
import { formatNumber } from '../../platform/number-format.rules';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { usePreferences } from '../settings/usePreferences';
import { MissionTile } from './components/MissionTile';
import { RocketLessons } from './components/RocketLessons';
import { countStars, getMissionAsset } from './mission.rules';
import type { Mission } from './mission.types';
import { FREE_FLIGHT, MISSIONS } from './missions.constants';
import { getBestPayloadKg } from './records.rules';
import { formatAltitude, formatFlightSpeed, rocketLabMessages as messages } from './rocket-lab.messages';
import { useRocketLab } from './useRocketLab';

const MAX_STAR_COUNT = MISSIONS.flatMap(({ starPayloadsKg }) => starPayloadsKg).length;

export function RocketLabScreen(): ReactElement {
  const navigation = useAppNavigation();
  const columnCount = useTileColumnCount();
  const hasColumns = useHasColumns();
  const { isCompact, isLargeText } = useLayout();
  const { unitSystem } = usePreferences();
  const { lab } = useRocketLab();
  const hasRecords = lab.flightCount > 0;
  // With large text, the records alone fill the column beside free flight.
  const hasLessonsInColumn = hasColumns && !(hasRecords && isLargeText);
  const tiles = MISSIONS.map((mission) => ({
    mission,
    starCount: countStars(mission, getBestPayloadKg(lab, mission.id)),
  }));
  const totalStarCount = tiles.reduce((sum, { starCount }) => sum + starCount, 0);

  function openBuilder({ id }: Mission): void {
    navigation.navigate('RocketBuilder', { missionId: id });
  }

  const header = (
    <ScreenHeader title={messages.title}>
      <Pill
        size={isCompact ? 'small' : 'medium'}
        icon={StarIcon}
        iconColor="primary"
        text={messages.starTotal(totalStarCount, MAX_STAR_COUNT)}
      />
    </ScreenHeader>
  );
  const freeFlightCard = (
    <Card
      media={<Illustration asset={getMissionAsset(FREE_FLIGHT)} aspectRatio={2.1} />}
      onPress={() => openBuilder(FREE_FLIGHT)}
    >
      <Stack gap="x0_5">
        <Text variant="title">{FREE_FLIGHT.title}</Text>
        <Text variant="caption" color="muted">
          {messages.freeFlightDetail}
        </Text>
      </Stack>
    </Card>
  );
  const records = [
    { value: formatAltitude(lab.bestApogee, unitSystem), label: messages.highest },
    { value: formatFlightSpeed(lab.bestSpeed, unitSystem), label: messages.fastest },
    { value: formatNumber(lab.flightCount), label: messages.flights(lab.flightCount) },
  ];
  // A small phone fits two tiles in a row. With large text each tile has its own row.
  const visibleRecords = isCompact && !isLargeText ? records.slice(0, 2) : records;

  return (
    <Screen width="page" header={header}>
      <Columns leading={freeFlightCard}>
        {hasRecords && <StatRow stats={visibleRecords} />}
        {hasLessonsInColumn && <RocketLessons />}
      </Columns>
      <SectionTitle>{messages.missions}</SectionTitle>
      <Grid columnCount={columnCount}>
        {tiles.map((tile) => (
          <MissionTile key={tile.mission.id} {...tile} onPress={() => openBuilder(tile.mission)} />
        ))}
      </Grid>
      {!hasLessonsInColumn && <RocketLessons />}
    </Screen>
  );
}
