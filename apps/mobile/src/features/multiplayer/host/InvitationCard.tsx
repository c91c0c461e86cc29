import { Card, colors, radii, Row, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { StageText } from '../components/StageText';
import { formatQrText, type Invitation } from '../protocol/invitation.rules';
import { formatJoinCode } from '../protocol/join-code.rules';
import { useStageScale } from '../useStageScale';
import { hostMessages as messages } from './host.messages';

/** The light margin that a scanner needs, as a fraction of the code's side. */
const QUIET_ZONE_FRACTION = 0.1;

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactElement {
  const { isWide, isLandscape, isLargeText } = useLayout();
  const isStacked = isLandscape || isLargeText;
  const qrSize = (isWide ? 160 : 118) * useStageScale();
  return (
    <Card surface="feature">
      <Stack align="center" gap="x0_5">
        <StageText variant="captionStrong" size={13} color="reading">
          {messages.codeLabel}
        </StageText>
        <StageText
          variant="name"
          size={42}
          isFixedSize
          numberOfLines={1}
          adjustsFontSizeToFit
          testID="join-code"
          style={styles.code}
        >
          {formatJoinCode(invitation.code)}
        </StageText>
      </Stack>
      <Row gap="x4" style={isStacked && styles.stacked}>
        <View
          accessible
          role="img"
          aria-label={messages.qrCodeLabel}
          style={[styles.qrCode, { padding: qrSize * QUIET_ZONE_FRACTION }]}
        >
          <QRCode value={formatQrText(invitation)} size={qrSize} color={colors.background.page} />
        </View>
        <Stack gap="x2" isFlexible={!isStacked}>
          {messages.joinSteps.map((step, index) => (
            <Row key={step} accessible gap="x2">
              <View style={styles.stepNumber}>
                <Text variant="captionStrong" isFixedSize>
                  {index + 1}
                </Text>
              </View>
              <StageText variant="body" size={14}>
                {step}
              </StageText>
            </Row>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
  qrCode: { borderRadius: radii.medium, backgroundColor: colors.foreground.default },
  stacked: { flexDirection: 'column' },
  stepNumber: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background.label,
  },
});
