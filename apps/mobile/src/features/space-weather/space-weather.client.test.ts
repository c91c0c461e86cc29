import { createFeedContext } from '../../../test/support/feed-context';
import { getCacheRecord } from '../feeds/feeds.repository';
import { refreshFeed } from '../feeds/feeds.service';
import { KP_FEED } from './space-weather.client';

test.each(['unexpected-shape', 'captive-portal'])('the response "%s" keeps the cache', async (feed) => {
  const context = createFeedContext({ kp: 'storm' });
  await refreshFeed(context, KP_FEED);
  context.options.setState({ feed });
  context.clock.setNow(new Date('2027-01-08T11:00Z'));

  const outcome = await refreshFeed(context, KP_FEED);

  expect(outcome).toBe('failed');
  expect(context.records.read(getCacheRecord(KP_FEED))).toMatchObject({
    fetchedAt: expect.stringContaining('T10:00'),
    payload: { currentKp: 7.33 },
  });
});
