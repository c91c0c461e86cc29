import { colors, radii, Sheet, spacing, StateView, Text, useAnnouncement, useFeedback, useLayout } from '@orbitling/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { commonMessages } from '../../../components/common.messages';
import { StateArtwork } from '../../../components/StateArtwork';
import { useServices } from '../../../platform/useServices';
import { useExternalLinks } from '../../parent-gate/useExternalLinks';
import { parseQrText, type Invitation } from '../protocol/invitation.rules';
import { playerMessages as messages } from './player.messages';

const CORNER_MARKS_PATH = 'M12 28V18q0-6 6-6h10M72 12h10q6 0 6 6v10M88 72v10q0 6-6 6H72M28 88H18q-6 0-6-6V72';

type ScannerSheetProps = { onInvitation: (invitation: Invitation) => void; onClose: () => void };

function CameraProblem({ problem, onClose }: { problem: 'denied' | 'failed'; onClose: () => void }): ReactElement {
  const { openSettings } = useExternalLinks();

  // The sheet closes, so that opening it again reads the changed permission.
  function leaveForSettings(): void {
    onClose();
    void openSettings();
  }

  return (
    <StateView
      {...messages.cameraProblems[problem]}
      artwork={<StateArtwork name="no-camera" />}
      action={{ label: messages.typeCode, onPress: onClose }}
      secondaryAction={
        problem === 'denied' ? { label: commonMessages.openSettings, onPress: leaveForSettings } : undefined
      }
    />
  );
}

export function ScannerSheet({ onInvitation, onClose }: ScannerSheetProps): ReactElement {
  const { requestPermission, Viewfinder } = useServices().qrScanner;
  const playFeedback = useFeedback();
  const viewfinderSize = useLayout().isStacked ? 200 : 280;
  const [camera, setCamera] = useState<'asking' | 'granted' | 'denied' | 'failed'>('asking');
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);
  useAnnouncement(hasSeenOtherCode ? messages.otherQrCode : null);

  useEffect(() => {
    requestPermission().then(setCamera, () => setCamera('failed'));
  }, [requestPermission]);

  function handleScan(text: string): void {
    const invitation = parseQrText(text);
    if (!invitation) return setHasSeenOtherCode(true);
    playFeedback('select');
    onInvitation(invitation);
    onClose();
  }

  return (
    <Sheet title={messages.scan} closeLabel={commonMessages.close} onClose={onClose}>
      {camera === 'denied' || camera === 'failed' ? (
        <CameraProblem problem={camera} onClose={onClose} />
      ) : (
        <>
          <View style={[styles.viewfinder, { width: viewfinderSize, height: viewfinderSize }]}>
            {camera === 'granted' && <Viewfinder onScan={handleScan} onError={() => setCamera('failed')} />}
            <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
              <Path
                d={CORNER_MARKS_PATH}
                fill="none"
                stroke={colors.foreground.primary}
                strokeWidth={1.6}
                strokeLinecap="round"
              />
            </Svg>
          </View>
          <Text color={hasSeenOtherCode ? 'error' : 'reading'} align="center" style={styles.hint}>
            {hasSeenOtherCode ? messages.otherQrCode : messages.scanHint}
          </Text>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignSelf: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.background.page,
  },
  hint: { marginBottom: spacing.x2 },
});
