import { dequeueReward, getRewardQueue } from './reward-queue.rules';

const CARD = { kind: 'card', cardId: 'mars', isDuplicate: true };
const RANK = { kind: 'rank', rankIndex: 1 };
const UNKNOWN_CARD = { kind: 'card', cardId: 'removed', isDuplicate: false };
const UNKNOWN_ACHIEVEMENT = { kind: 'achievement', achievementId: 'removed' };

test('the queue skips ids that the content lacks', () => {
  expect(getRewardQueue({ pendingRewards: [UNKNOWN_CARD, CARD, UNKNOWN_ACHIEVEMENT, RANK] })).toEqual([CARD, RANK]);
});

test('dequeuing also drops the skipped entries before the reward', () => {
  expect(dequeueReward({ pendingRewards: [UNKNOWN_CARD, CARD, RANK] }, CARD).pendingRewards).toEqual([RANK]);
});

test('dequeuing a reward twice leaves an equal reward in the queue', () => {
  const progress = { pendingRewards: [CARD, { ...CARD }] };

  expect(dequeueReward(dequeueReward(progress, CARD), CARD).pendingRewards).toEqual([CARD]);
});
