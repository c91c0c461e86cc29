import { useToast } from '@orbitling/ui';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useRecord, useRecords } from '../../platform/records/useRecords';
import { useIsScreenActive } from '../../platform/useIsScreenActive';
import { useServices } from '../../platform/useServices';
import { RECONNECT_INTERVAL_MS } from './feeds.constants';
import { feedsMessages as messages } from './feeds.messages';
import { getCacheRecord } from './feeds.repository';
import { clearRetryDelay, getRequestDelayMs, refreshFeed } from './feeds.service';
import type { CachedFeed, FeedDefinition } from './feeds.types';

export type FeedState<Payload> = {
  /**
   * With a payload: `live` when it arrived during this visit and no later request failed, otherwise `cached`.
   * Without one: `loading`, then `unavailable`.
   */
  status: 'loading' | 'live' | 'cached' | 'unavailable';
  payload: Payload | null;
  /** An ISO instant. */
  fetchedAt: string | null;
  /** True only during a refresh that the user asked for. */
  isRefreshing: boolean;
  onRefresh: () => void;
};

// Passed to useQuery in place of a provider at the root, so that React Query loads with the first feed screen.
const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', gcTime: Infinity } } });

/** The feed's cached payload, refreshed for as long as the calling screen is focused and the app is active. */
export function useFeed<Payload>(definition: FeedDefinition<Payload>): FeedState<Payload> {
  const { feed, clock } = useServices();
  const records = useRecords();
  const context = { feed, clock, records };
  const queryKey = ['feed', definition.key];
  const showToast = useToast();
  const isScreenActive = useIsScreenActive();
  const cache = useRecord(useMemo(() => getCacheRecord(definition), [definition]));
  const [cacheBeforeVisit, setCacheBeforeVisit] = useState(cache);
  const [userRefresh, setUserRefresh] = useState<{ previousCache: CachedFeed<Payload> | null } | null>(null);
  if (!isScreenActive && cacheBeforeVisit !== cache) setCacheBeforeVisit(cache);

  const {
    data: outcome,
    isFetchedAfterMount,
    refetch,
  } = useQuery(
    {
      queryKey,
      queryFn: ({ signal }) => refreshFeed(context, definition, signal),
      // `refreshFeed` decides whether a request is due, from persisted times.
      refetchOnMount: 'always',
      // Unsubscribing stops the interval and aborts the request in flight.
      subscribed: isScreenActive,
      refetchInterval: ({ state }) => {
        if (state.fetchStatus === 'fetching') return false;
        // React Query treats an interval of 0 as disabled.
        return getRequestDelayMs(context, definition) || (state.data === 'failed' ? RECONNECT_INTERVAL_MS : 1);
      },
    },
    queryClient,
  );

  // A new cache ends the indicator, although later pages may still be loading.
  const isRefreshing = userRefresh !== null && userRefresh.previousCache === cache;

  async function refreshNow(): Promise<void> {
    setUserRefresh({ previousCache: cache });
    clearRetryDelay(records, definition.key);
    const { data } = await refetch({ cancelRefetch: false });
    setUserRefresh(null);
    const isStillActive = queryClient.getQueryCache().find({ queryKey })?.isActive();
    if (data && isStillActive) showToast({ tone: 'information', text: messages.outcomes[data] });
  }

  function getStatus(): FeedState<Payload>['status'] {
    if (!cache) return isFetchedAfterMount && !isRefreshing ? 'unavailable' : 'loading';
    const hasFailed = isFetchedAfterMount && outcome === 'failed';
    return cache === cacheBeforeVisit || hasFailed ? 'cached' : 'live';
  }

  return {
    status: getStatus(),
    payload: cache?.payload ?? null,
    fetchedAt: cache?.fetchedAt ?? null,
    isRefreshing,
    onRefresh: () => void refreshNow(),
  };
}
