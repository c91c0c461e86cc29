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

type SectionsProps = { isChallengeFirst: boolean };

function DefaultSections({ isChallengeFirst }: SectionsProps): ReactElement {
  const { isLandscape } = useLayout();
  const challengeCard = <DailyChallengeCard isPrimary={isChallengeFirst} />;
  const suggestions = (
    <>
      <RankCard />
      {isChallengeFirst ? challengeCard : <NextStepCard />}
      <Shortcuts />
      {isChallengeFirst ? <NextStepCard /> : challengeCard}
    </>
  );
  return (
    <Columns leading={suggestions}>
      <DailyPictureCard aspectRatio={isLandscape ? 1.35 : 1.5} />
      <TodayInSpaceCard />
    </Columns>
  );
}

/** Two columns of about equal height, above the daily cards at full width. */
function UprightTabletSections({ isChallengeFirst }: SectionsProps): ReactElement {
  const challengeColumn = (
    <>
      <RankCard />
      <DailyChallengeCard isPrimary={isChallengeFirst} />
      <Shortcuts />
    </>
  );
  const nextStepColumn = <NextStepCard aspectRatio={1.52} />;
  return (
    <>
      <Columns leading={isChallengeFirst ? challengeColumn : nextStepColumn}>
        {isChallengeFirst ? nextStepColumn : challengeColumn}
      </Columns>
      <DailyPictureCard aspectRatio={1.9} />
      <TodayInSpaceCard />
    </>
  );
}

export function HomeScreen(): ReactElement {
  const { isLandscape } = useLayout();
  const Sections = useHasColumns() && !isLandscape ? UprightTabletSections : DefaultSections;
  const hasReadLesson = Object.keys(useProgress().readLessons).length > 0;
  const isChallengeFirst = useChallengeState().status !== 'done' && hasReadLesson;
  return (
    <Screen width="page">
      <HomeHeader />
      <PendingRewardsBanner />
      <Sections isChallengeFirst={isChallengeFirst} />
    </Screen>
  );
}
