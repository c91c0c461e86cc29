import {
  Chip,
  Row,
  Screen,
  ScrollArea,
  sizes,
  spacing,
  Stack,
  Text,
  useAnnouncement,
  useLayout,
  useScreenContentStyle,
} from '@orbitling/ui';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { RocketLaunchIcon } from 'phosphor-react-native/src/icons/RocketLaunch';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHasColumns } from '../../components/useHasColumns';
import type { ScreenProps } from '../../platform/navigation.types';
import { FeedRefreshButton } from '../feeds/FeedRefreshButton';
import { FeedStatus } from '../feeds/FeedStatus';
import { LaunchHighlights } from './components/LaunchHighlights';
import { LaunchList } from './components/LaunchList';
import { LaunchSearchField } from './components/LaunchSearchField';
import { LaunchSheet } from './components/LaunchSheet';
import { RocketFilterSheet } from './components/RocketFilterSheet';
import { launchesMessages as messages } from './launches.messages';
import { getRocket } from './rockets.rules';
import { useLaunches } from './useLaunches';

/** The rocket filter is a route parameter, so that the rocket gallery can set it. */
export function LaunchesScreen({ navigation, route }: ScreenProps<'Launches'>): ReactElement {
  const rocketId = route.params?.rocketId;
  const rocket = rocketId === undefined ? null : getRocket(rocketId);
  // `null` while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const [openLaunchId, setOpenLaunchId] = useState<string | null>(null);
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const { feed, allLaunches, nextLaunch, sections, matchCount } = useLaunches(query ?? '', rocket);
  const hasColumns = useHasColumns();
  const isHeaderPinned = useLayout().isHeaderPinned || hasColumns;
  const contentStyle = useScreenContentStyle();
  const isFiltered = query !== null || rocket !== null;
  const openLaunch = allLaunches.find(({ id }) => id === openLaunchId);
  useAnnouncement(isFiltered ? messages.launchCount(matchCount) : null);

  const onOpenLaunch = useCallback((launchId: string) => {
    Keyboard.dismiss();
    setOpenLaunchId(launchId);
  }, []);

  function onOpenFilter(): void {
    Keyboard.dismiss();
    setIsFilterOpen(true);
  }

  function onSelectRocket(selectedId: string | undefined): void {
    navigation.setParams({ rocketId: selectedId });
    setIsFilterOpen(false);
  }

  function onClearFilters(): void {
    setQuery(null);
    onSelectRocket(undefined);
  }

  // The search field replaces the title, so that results fit above the keyboard of a small phone.
  const header =
    query === null ? (
      <ScreenHeader title={messages.title}>
        <FeedRefreshButton feed={feed} />
      </ScreenHeader>
    ) : (
      <LaunchSearchField query={query} onChange={setQuery} onClose={() => setQuery(null)} />
    );
  const highlights = <LaunchHighlights nextLaunch={nextLaunch} onOpen={onOpenLaunch} />;
  const listHeader = (
    <Stack>
      {!isHeaderPinned && header}
      <Row gap="x2" isWrapping>
        {query === null && <Chip icon={MagnifyingGlassIcon} label={messages.search} onPress={() => setQuery('')} />}
        {(query === null || rocket !== null) && (
          <Chip icon={RocketLaunchIcon} label={rocket?.name ?? messages.allRockets} onPress={onOpenFilter} />
        )}
      </Row>
      <Row gap="x2" justify="space-between" isWrapping>
        <Text variant="captionStrong" color="muted">
          {feed.status === 'loading' ? messages.updating : messages.launchCount(matchCount)}
        </Text>
        <FeedStatus feed={feed} />
      </Row>
      {!hasColumns && !isFiltered && highlights}
    </Stack>
  );

  return (
    <>
      <Screen isScrollable={false} width={hasColumns ? 'page' : 'column'} header={isHeaderPinned && header}>
        <View style={styles.columns}>
          {hasColumns && (
            <Stack isFlexible style={styles.sideColumn}>
              <ScrollArea contentContainerStyle={contentStyle}>{highlights}</ScrollArea>
            </Stack>
          )}
          <Stack isFlexible>
            <LaunchList
              key={rocketId}
              feed={feed}
              sections={sections}
              header={listHeader}
              onOpen={onOpenLaunch}
              onClearFilters={onClearFilters}
            />
          </Stack>
        </View>
      </Screen>
      {openLaunch && <LaunchSheet launch={openLaunch} onClose={() => setOpenLaunchId(null)} />}
      {isFilterOpen && (
        <RocketFilterSheet
          launches={allLaunches}
          selectedId={rocketId}
          onSelect={onSelectRocket}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: sizes.page },
  sideColumn: { marginRight: -spacing.screenEdge },
});
