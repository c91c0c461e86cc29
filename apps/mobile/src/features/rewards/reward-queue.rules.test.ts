import { dequeueReward, getRewardQueue } from './reward-queue.rules';

test('the queue skips ids that the content lacks', () => {
  const pendingRewardIds = ['card/removed/1', 'card/mars/2', 'achievement/removed', 'rank/1', 'rank/11'];

  expect(getRewardQueue({ pendingRewardIds })).toMatchObject([
    { kind: 'card', cardId: 'mars', isDuplicate: true },
    { kind: 'rank', rankIndex: 1 },
  ]);
});

test('dequeuing also drops the skipped entries before the reward', () => {
  const progress = { pendingRewardIds: ['card/removed/1', 'card/mars/1', 'rank/1'] };

  expect(dequeueReward(progress, 'card/mars/1').pendingRewardIds).toEqual(['rank/1']);
});

test('dequeuing a reward twice leaves another copy of its card in the queue', () => {
  const progress = { pendingRewardIds: ['card/mars/2', 'card/mars/3'] };

  expect(dequeueReward(dequeueReward(progress, 'card/mars/2'), 'card/mars/2').pendingRewardIds).toEqual([
    'card/mars/3',
  ]);
});
