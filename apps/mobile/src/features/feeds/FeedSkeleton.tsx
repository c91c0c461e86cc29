import { Skeleton, Stack } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { feedsMessages as messages } from './feeds.messages';

export function FeedSkeleton({ blockHeights }: { blockHeights: readonly number[] }): ReactElement {
  return (
    <Stack accessible role="progressbar" aria-label={messages.loading}>
      {blockHeights.map((height, index) => (
        <Skeleton key={index} height={height} />
      ))}
    </Stack>
  );
}
