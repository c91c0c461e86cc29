import { Dialog } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { accessMessages as messages, STORE_REQUEST_MESSAGES } from './access.messages';
import { StoreArtwork } from './components/StoreArtwork';
import type { StoreRequest } from './useStoreRequest';

export function StoreRequestDialog({ request: { status, onDismiss } }: { request: StoreRequest }): ReactElement | null {
  if (!status) return null;
  return (
    <Dialog
      {...STORE_REQUEST_MESSAGES[status]}
      artwork={<StoreArtwork status={status} />}
      cancelAction={{ label: status === 'waiting' ? messages.cancel : messages.acknowledge, onPress: onDismiss }}
    />
  );
}
