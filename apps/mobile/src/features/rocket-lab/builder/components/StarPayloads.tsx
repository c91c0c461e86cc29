import { colors, Grid, radii, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScoreStars } from '../../../../components/ScoreStars';
import { formatMass } from '../../../settings/units.rules';
import { usePreferences } from '../../../settings/usePreferences';
import type { Mission } from '../../mission.types';
import { builderMessages as messages } from '../builder.messages';

/** The payload that earns each star. Free flight has none. */
export function StarPayloads({ mission: { starPayloadsKg } }: { mission: Mission }): ReactElement | null {
  const { unitSystem } = usePreferences();
  const { isLargeText } = useLayout();
  if (starPayloadsKg.length === 0) return null;
  return (
    <>
      <Text variant="captionStrong" color="muted">
        {messages.starsHeading}
      </Text>
      <Grid columnCount={isLargeText ? 1 : 3} gap="x2">
        {starPayloadsKg.map((payloadKg, index) => (
          <Stack key={payloadKg} accessible gap="x1" align="center" style={styles.star}>
            <ScoreStars starCount={index + 1} size={16} />
            <Text variant="captionStrong">{formatMass(payloadKg, unitSystem)}</Text>
          </Stack>
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  star: { paddingVertical: spacing.x3, borderRadius: radii.button, backgroundColor: colors.background.raised },
});
