import { colors, radii, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const DISC_SIZE = 92;

/** The digit has a fixed size, because it is already larger than any text at 200%. */
export function CountdownDigit({ digit }: { digit: string }): ReactElement {
  return (
    <View style={styles.disc}>
      <Text variant="display" color="primary" isFixedSize style={styles.digit}>
        {digit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    top: '28%',
    left: '66%',
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.background.label,
  },
  digit: { fontSize: 64, lineHeight: 78 },
});
