import {
  Screen,
  SegmentedControl,
  Stack,
  StateView,
  useAnnouncement,
  useLayout,
  useScreenContentStyle,
  spacing,
} from '@orbitling/ui';
import { useRoute } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Mascot } from '../../components/Mascot';
import { SearchHeader } from '../../components/SearchHeader';
import { useHasColumns } from '../../components/useHasColumns';
import type { ScreenProps } from '../../platform/navigation.types';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { observerLocationMessages } from '../observer-location/observer-location.messages';
import { NightModeFilter } from './components/NightMode';
import { TargetRow } from './components/TargetRow';
import { constellationMessages as messages } from './constellations.messages';
import { listTargets, type TargetFilter } from './sighting.rules';
import { useTonight } from './useTonight';

const FILTER_OPTIONS = [
  { value: 'tonight', label: messages.upTonight },
  { value: 'zodiac', label: messages.zodiac },
  { value: 'all', label: messages.all },
] as const;

export function ConstellationListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { params } = useRoute<ScreenProps<'ConstellationList'>['route']>();
  const { night, location, describeEntry } = useTonight();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<TargetFilter>(params.isSearching ? 'all' : 'tonight');
  const entries = useMemo(
    () => listTargets(night, params.minute, filter, query),
    [filter, night, params.minute, query],
  );
  const contentStyle = useScreenContentStyle('page');
  const { isHeaderPinned } = useLayout();
  const columnCount = useHasColumns() ? 2 : 1;
  const hasQuery = query.trim() !== '';
  useAnnouncement(hasQuery && entries.length > 0 ? messages.resultCount(entries.length) : null);

  function onChangeFilter(nextFilter: TargetFilter): void {
    setQuery('');
    setFilter(nextFilter);
  }

  const header = (
    <SearchHeader
      title={messages.title}
      label={messages.searchField}
      value={query}
      autoFocus={params.isSearching}
      onChangeText={setQuery}
    />
  );
  const emptyState = (
    <StateView
      artwork={<Mascot pose={hasQuery ? 'puzzled' : 'think'} size={140} />}
      title={hasQuery ? messages.noMatchTitle : observerLocationMessages.noDarkSkyTitle}
      description={hasQuery ? messages.noMatchText : observerLocationMessages.noDarkSkyText(location.cityName)}
      action={{ label: messages.showAll, onPress: () => onChangeFilter('all') }}
    />
  );

  return (
    <NightModeFilter>
      <Screen isScrollable={false} width="page" header={isHeaderPinned && header}>
        <FlatList
          key={columnCount}
          data={entries}
          numColumns={columnCount}
          keyExtractor={({ target }) => target.id}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={contentStyle}
          columnWrapperStyle={columnCount > 1 && styles.columns}
          ListHeaderComponent={
            <Stack>
              {!isHeaderPinned && header}
              {!hasQuery && (
                <SegmentedControl
                  label={messages.filter}
                  options={FILTER_OPTIONS}
                  value={filter}
                  onChange={onChangeFilter}
                />
              )}
            </Stack>
          }
          ListEmptyComponent={emptyState}
          renderItem={({ item }) => (
            <TargetRow
              target={item.target}
              position={describeEntry(item)}
              isUp={night.isDark && item.sighting.status === 'up'}
              onPress={() => navigation.popTo('Constellations', { targetId: item.target.id })}
            />
          )}
        />
      </Screen>
    </NightModeFilter>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.x3 },
});
