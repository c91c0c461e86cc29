import { colors, Grid, radii, SectionTitle, Stack, Text, textStyles } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTileColumnCount } from '../../src/components/useTileColumnCount';

export function TokenSamples(): ReactElement {
  const columnCount = useTileColumnCount();
  return (
    <>
      {Object.entries(colors).map(([group, roles]) => (
        <Stack key={group}>
          <SectionTitle>{`Colors: ${group}`}</SectionTitle>
          <Grid columnCount={columnCount}>
            {Object.entries(roles).map(([role, backgroundColor]) => (
              <Stack key={role} gap="x1">
                <View style={[styles.swatch, { backgroundColor }]} />
                <Text variant="caption" color="muted">
                  {role}
                </Text>
              </Stack>
            ))}
          </Grid>
        </Stack>
      ))}
      <SectionTitle>Type</SectionTitle>
      {Object.entries(textStyles).map(([variant, style]) => (
        <Text key={variant} style={style}>{`${variant} ${style.fontSize}/${style.lineHeight}`}</Text>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { height: 40, borderRadius: radii.small, borderWidth: 1, borderColor: colors.stroke.control },
});
