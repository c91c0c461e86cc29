import { SectionTitle, StateView, Text, useScreenContentStyle } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';
import { Mascot } from '../../../components/Mascot';
import { FeedRefreshControl } from '../../feeds/FeedRefreshControl';
import type { FeedState } from '../../feeds/useFeed';
import { launchesMessages as messages } from '../launches.messages';
import type { LaunchSection, Schedule } from '../launches.types';
import { LaunchRow } from './LaunchRow';

/** In screen heights. The default of 21 keeps about 160 rows and their images mounted. */
const WINDOW_SIZE = 7;

type LaunchListProps = {
  feed: FeedState<Schedule>;
  sections: LaunchSection[];
  header: ReactElement;
  onOpen: (launchId: string) => void;
  onClearFilters: () => void;
};

export function LaunchList({ feed, sections, header, onOpen, onClearFilters }: LaunchListProps): ReactElement {
  const contentStyle = useScreenContentStyle();
  return (
    <SectionList
      testID="launch-list"
      sections={sections}
      keyExtractor={({ id }) => id}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
      refreshControl={<FeedRefreshControl feed={feed} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <StateView
          artwork={<Mascot pose="puzzled" size={140} />}
          title={messages.noMatchTitle}
          description={messages.noMatchText}
          action={{ label: messages.showAll, onPress: onClearFilters }}
        />
      }
      ListFooterComponent={
        <Text variant="caption" color="muted" align="center">
          {messages.credit}
        </Text>
      }
      renderSectionHeader={({ section }) => <SectionTitle>{section.title}</SectionTitle>}
      renderItem={({ item }) => <LaunchRow launch={item} onOpen={onOpen} />}
    />
  );
}
