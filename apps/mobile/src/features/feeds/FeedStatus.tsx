import { Pill } from '@orbitling/ui';
import { parseISO } from 'date-fns/parseISO';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import type { ReactElement } from 'react';
import { useNow } from '../../platform/useNow';
import { feedsMessages as messages } from './feeds.messages';
import { formatFetchTime } from './feeds.rules';
import type { FeedState } from './useFeed';

/** A pill that reads "Live" or "as of 9:41 AM". It is absent while the feed has no data. */
export function FeedStatus({ feed }: { feed: Pick<FeedState<unknown>, 'status' | 'fetchedAt'> }): ReactElement | null {
  const now = useNow();
  if (feed.fetchedAt === null) return null;
  if (feed.status === 'live') return <Pill size="small" color="success" icon={BroadcastIcon} text={messages.live} />;
  const text = messages.asOf(formatFetchTime(parseISO(feed.fetchedAt), now));
  return <Pill size="small" color="reading" icon={ClockIcon} iconColor="primary" text={text} />;
}
