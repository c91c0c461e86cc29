import { SegmentedControl, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Columns } from '../../../components/Columns';
import { PendingRewardsBanner } from '../PendingRewardsBanner';
import { REWARD_SECTIONS } from '../rewards.constants';
import { cardMessages, rewardMessages as messages } from '../rewards.messages';
import type { RewardsModel } from '../useRewards';
import { RankSummary } from './RankSummary';
import { StreakCard } from './StreakCard';

const SECTION_OPTIONS = REWARD_SECTIONS.map((value) => ({ value, label: messages.sections[value] }));

/** Everything above the grid. */
export function RewardsOverview({ model: { section, items, onSelectSection } }: { model: RewardsModel }): ReactElement {
  const earnedCount = items.filter(({ earnedAt }) => earnedAt !== null).length;
  return (
    <Stack>
      <PendingRewardsBanner />
      <Columns leading={<RankSummary />}>
        <StreakCard />
      </Columns>
      <SegmentedControl
        label={messages.sectionPicker}
        options={SECTION_OPTIONS}
        value={section}
        onChange={onSelectSection}
      />
      {items.length > 0 && (
        <Stack gap="x0_5">
          <Text variant="heading" role="heading">
            {messages.collected(earnedCount, items.length)}
          </Text>
          {section === 'cards' && earnedCount === 0 && (
            <Text variant="caption" color="muted">
              {cardMessages.hint}
            </Text>
          )}
        </Stack>
      )}
    </Stack>
  );
}
