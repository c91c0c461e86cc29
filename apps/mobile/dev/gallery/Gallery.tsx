import { Button, Dialog, Screen, SectionTitle, Sheet, Text, ToastProvider, useToast } from '@orbitling/ui';
import { useState, type ReactElement } from 'react';
import { ControlSamples } from './ControlSamples';
import { DisplaySamples } from './DisplaySamples';
import { TokenSamples } from './TokenSamples';

const TOAST_TONES = ['success', 'information', 'error'] as const;

function ToastButtons(): ReactElement[] {
  const showToast = useToast();
  return TOAST_TONES.map((tone) => (
    <Button key={tone} variant="secondary" label={`Toast: ${tone}`} onPress={() => showToast({ tone, text: tone })} />
  ));
}

/** Every token and component of packages/ui, in each of its states. */
export function Gallery({ onClose }: { onClose: () => void }): ReactElement {
  const [overlay, setOverlay] = useState<'sheet' | 'dialog' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  return (
    <ToastProvider>
      <Screen
        header={
          <Text variant="display" role="heading">
            Gallery
          </Text>
        }
        footer={<Button label="Back to the app" onPress={onClose} />}
      >
        <TokenSamples />
        <ControlSamples />
        <DisplaySamples />
        <SectionTitle>Overlays</SectionTitle>
        <Button variant="secondary" label="Sheet" onPress={() => setOverlay('sheet')} />
        <Button variant="secondary" label="Dialog" onPress={() => setOverlay('dialog')} />
        <ToastButtons />
      </Screen>
      {overlay === 'sheet' && (
        <Sheet title="Sheet" closeLabel="Close" onClose={closeOverlay}>
          <Text>Drag the handle, tap outside or press the button.</Text>
        </Sheet>
      )}
      {overlay === 'dialog' && (
        <Dialog
          title="Dialog"
          description="Only a button closes it."
          confirmAction={{ label: 'Confirm', onPress: closeOverlay }}
          cancelAction={{ label: 'Cancel', onPress: closeOverlay }}
        />
      )}
    </ToastProvider>
  );
}
