import { colors, radii, Row, spacing, Stack, Text } from '@orbitling/ui';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useIsScreenActive } from '../platform/useIsScreenActive';
import { useNow } from '../platform/useNow';
import { countdownMessages as messages } from './countdown.messages';
import { getRemainingTime } from './countdown.rules';

const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;
/** The largest scale at which four tiles fit a 320-point screen. */
const MAX_FONT_SCALE = 1.3;

/** The time until `target`. The seconds tick only while the screen is active. */
export function Countdown({ target }: { target: Date }): ReactElement {
  const now = useNow(useIsScreenActive() ? millisecondsInSecond : millisecondsInMinute);
  const remaining = getRemainingTime(target, now);
  return (
    <Row accessible role="timer" aria-label={messages.formatRemaining(remaining)} gap="x2">
      {UNITS.map((unit) => (
        <Stack key={unit} gap="x0_5" isFlexible style={styles.tile}>
          <Text variant="title" color="primary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {String(remaining[unit]).padStart(2, '0')}
          </Text>
          <Text variant="caption" color="muted" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {messages.units[unit]}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: spacing.x2, borderRadius: radii.button, backgroundColor: colors.background.raised },
});
