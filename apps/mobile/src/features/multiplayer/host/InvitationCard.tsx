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
const STEP_NUMBER_SIZE = 24;

export function InvitationCard({ invitation }: { invitation: Invitation }): ReactElement {
  const { isWide, isLandscape, isLargeText, fontScale, isStacked } = useLayout();
  const hasStepsBelow = isLandscape || isLargeText;
  const qrSize = (isWide || hasStepsBelow ? 160 : 118) * useStageScale();
  const stepNumberSize = STEP_NUMBER_SIZE * fontScale;
  const code = formatJoinCode(invitation.code);
  return (
    <Card surface="feature">
      <Stack align="center" gap="x0_5">
        <StageText variant="captionStrong" size={13} color="reading">
          {messages.codeLabel}
        </StageText>
        <StageText
          variant="name"
          size={42}
          baseSize={36}
          numberOfLines={isStacked ? 2 : 1}
          adjustsFontSizeToFit
          align="center"
          testID="join-code"
          style={styles.code}
        >
          {isStacked ? code.replace('-', '-\n') : code}
        </StageText>
      </Stack>
      <Row gap={isWide && !hasStepsBelow ? 'x8' : 'x4'} justify="center" style={hasStepsBelow && styles.stacked}>
        <View
          accessible
          role="img"
          aria-label={messages.qrCodeLabel}
          style={[styles.qrCode, { padding: qrSize * QUIET_ZONE_FRACTION }]}
        >
          <QRCode value={formatQrText(invitation)} size={qrSize} color={colors.background.page} />
        </View>
        <Stack gap="x2" style={styles.steps}>
          {messages.joinSteps.map((step, index) => (
            <Row key={step} accessible gap="x2">
              <View style={[styles.stepNumber, { width: stepNumberSize, height: stepNumberSize }]}>
                <Text variant="captionStrong">{index + 1}</Text>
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
  steps: { flexShrink: 1, maxWidth: '100%' },
  stepNumber: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background.label,
  },
});
