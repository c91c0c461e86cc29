import { Screen, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { DailyChallengeCard } from '../daily-content/DailyChallengeCard';
import { DailyPictureCard } from '../daily-content/DailyPictureCard';
import { TodayInSpaceCard } from '../daily-content/TodayInSpaceCard';
import { useChallengeState } from '../daily-content/useChallengeState';
import { NextStepCard } from '../learn/NextStepCard';
import { useProgress } from '../progress/useProgress';
import { PendingRewardsBanner } from '../rewards/PendingRewardsBanner';
import { RankCard } from '../rewards/RankCard';
import { HomeHeader } from './components/HomeHeader';
import { Shortcuts } from './components/Shortcuts';

export function HomeScreen(): ReactElement {
  const { isWide, isLandscape } = useLayout();
  const hasReadLesson = Object.keys(useProgress().readLessons).length > 0;
  const isChallengeFirst = useChallengeState().status !== 'done' && hasReadLesson;
  const challengeCard = <DailyChallengeCard isPrimary={isChallengeFirst} />;
  const firstSections = (
    <>
      <RankCard />
      {isChallengeFirst ? challengeCard : <NextStepCard />}
      <Shortcuts />
    </>
  );
  const secondSuggestion = isChallengeFirst ? <NextStepCard /> : challengeCard;

  return (
    <Screen width="page">
      <HomeHeader />
      <PendingRewardsBanner />
      {isWide && !isLandscape ? (
        <>
          <Columns leading={firstSections}>
            {secondSuggestion}
            <TodayInSpaceCard />
          </Columns>
          <DailyPictureCard />
        </>
      ) : (
        <Columns
          leading={
            <>
              {firstSections}
              {secondSuggestion}
            </>
          }
        >
          <DailyPictureCard />
          <TodayInSpaceCard />
        </Columns>
      )}
    </Screen>
  );
}
