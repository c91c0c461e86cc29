import { Screen, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Columns } from '../../components/Columns';
import { useHasColumns } from '../../components/useHasColumns';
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
  const { isLandscape } = useLayout();
  const hasUprightColumns = useHasColumns() && !isLandscape;
  const hasReadLesson = Object.keys(useProgress().readLessons).length > 0;
  const isChallengeFirst = useChallengeState().status !== 'done' && hasReadLesson;
  const challengeCard = <DailyChallengeCard isPrimary={isChallengeFirst} />;

  return (
    <Screen width="page">
      <HomeHeader />
      <PendingRewardsBanner />
      {hasUprightColumns ? (
        <>
          <Columns
            leading={
              <>
                <RankCard />
                {challengeCard}
                <Shortcuts />
              </>
            }
          >
            <NextStepCard aspectRatio={1.52} />
          </Columns>
          <DailyPictureCard aspectRatio={1.9} />
          <TodayInSpaceCard />
        </>
      ) : (
        <Columns
          leading={
            <>
              <RankCard />
              {isChallengeFirst ? challengeCard : <NextStepCard />}
              <Shortcuts />
              {isChallengeFirst ? <NextStepCard /> : challengeCard}
            </>
          }
        >
          <DailyPictureCard aspectRatio={isLandscape ? 1.35 : 1.5} />
          <TodayInSpaceCard />
        </Columns>
      )}
    </Screen>
  );
}
