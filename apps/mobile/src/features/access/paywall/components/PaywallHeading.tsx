import { Pill, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Illustration } from '../../../../components/Illustration';
import { StateArtwork } from '../../../../components/StateArtwork';
import { useEntitlementSummary } from '../../useEntitlementSummary';
import { paywallMessages as messages } from '../paywall.messages';

/** Where room is short, only the trial or plan is named, so that the prices or the error stay in view. */
export function PaywallHeading({ hasStoreError }: { hasStoreError: boolean }): ReactElement {
  const { title, detail } = useEntitlementSummary();
  const { isCompact, isLandscape, isLargeText } = useLayout();
  const entitlementLines = (
    <Stack gap="x0_5" align="center">
      <Text variant="heading" align="center">
        {title}
      </Text>
      <Text variant="captionStrong" color="cyan" align="center">
        {detail}
      </Text>
    </Stack>
  );
  if (isCompact || (hasStoreError && !isLandscape)) return entitlementLines;
  return (
    <Stack gap="x1_5" align="center">
      {isLandscape ? (
        <Illustration asset="states/family" aspectRatio={1.3} fit="contain" />
      ) : (
        <StateArtwork name="family" />
      )}
      <Text variant="display" role="heading" align="center">
        {messages.title}
      </Text>
      <Text color="reading" align="center">
        {messages.summary}
      </Text>
      {isLargeText ? entitlementLines : <Pill size="small" color="cyan" text={`${title} · ${detail}`} />}
    </Stack>
  );
}
