import { colors, Grid, radii, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenActive } from '../platform/useIsScreenActive';
import { useNow } from '../platform/useNow';
import { countdownMessages as messages } from './countdown.messages';
import { getRemainingTime } from './countdown.rules';

const UNITS = ['days', 'hours', 'minutes', 'seconds'] as const;

/** The time until `target`. The seconds tick only while the screen is active. */
export function Countdown({ target }: { target: Date }): ReactElement {
  const now = useNow(useIsScreenActive() ? millisecondsInSecond : millisecondsInMinute);
  const remaining = getRemainingTime(target, now);
  const { isStacked } = useLayout();
  return (
    <View accessible role="timer" aria-label={messages.formatRemaining(remaining)}>
      <Grid columnCount={isStacked ? 2 : UNITS.length} gap="x2">
        {UNITS.map((unit) => (
          <Stack key={unit} gap="x0_5" style={styles.tile}>
            <Text variant="title" color="primary" align="center">
              {String(remaining[unit]).padStart(2, '0')}
            </Text>
            <Text variant="caption" color="muted" align="center">
              {messages.units[unit]}
            </Text>
          </Stack>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { paddingVertical: spacing.x2, borderRadius: radii.button, backgroundColor: colors.background.raised },
});
