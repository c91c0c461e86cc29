import { colors, Stack } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Mascot } from '../../../components/Mascot';
import { StateArtwork } from '../../../components/StateArtwork';
import type { StoreRequestStatus } from '../useStoreRequest';

const MASCOT_SIZE = 120;

export function StoreArtwork({ status }: { status: StoreRequestStatus }): ReactElement {
  switch (status) {
    case 'waiting':
      return (
        <Stack gap="x2">
          <Mascot pose="think" size={MASCOT_SIZE} />
          <ActivityIndicator aria-hidden size="large" color={colors.foreground.primary} />
        </Stack>
      );
    case 'pending':
      return <StateArtwork name="grown-ups" />;
    case 'unreachable':
      return <StateArtwork name="offline" />;
    case 'restored':
      return <Mascot pose="cheer" size={MASCOT_SIZE} />;
    default:
      return <Mascot pose="puzzled" size={MASCOT_SIZE} />;
  }
}
