import { RANK_TITLES } from '@orbitling/content';
import { Button, Screen, useLayout } from '@orbitling/ui';
import { useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { ScreenProps } from '../../platform/navigation.types';
import { useProgress } from '../progress/useProgress';
import { RankRow } from './components/RankRow';
import { getCoursesAwarding, getRankStatus } from './ranks.rules';
import { rankMessages as messages } from './rewards.messages';

/** How many earlier ranks stay visible above the current one when the screen opens. */
const LEADING_ROW_COUNT = 2;

export function RanksScreen({ navigation }: ScreenProps<'Ranks'>): ReactElement {
  const { isHeaderPinned } = useLayout();
  const scrollRef = useRef<ScrollView>(null);
  const currentRankIndex = useProgress().rankIndex;
  const [nextCourse] = getCoursesAwarding(currentRankIndex + 1);

  function scrollToRow({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // An unpinned header would take the back button out of view.
    if (!isHeaderPinned) return;
    scrollRef.current?.scrollTo({ y: Math.max(0, layout.y - LEADING_ROW_COUNT * layout.height), animated: false });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<ScreenHeader title={messages.title} />}
      footer={
        nextCourse && (
          <Button
            label={messages.openCourse(nextCourse.title)}
            onPress={() => navigation.navigate('Course', { courseId: nextCourse.id })}
          />
        )
      }
    >
      <View>
        {RANK_TITLES.map((title, rankIndex) => (
          <View key={title} onLayout={rankIndex === currentRankIndex ? scrollToRow : undefined}>
            <RankRow rankIndex={rankIndex} status={getRankStatus(rankIndex, currentRankIndex)} />
          </View>
        ))}
      </View>
    </Screen>
  );
}
