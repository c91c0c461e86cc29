import { colors, radii, Row, spacing } from '@orbitling/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

/** One mark per question, in the order they were asked. */
export function AnswerStrip({ outcomes }: { outcomes: boolean[] }): ReactElement {
  return (
    <Row aria-hidden gap="x0_5" justify="space-evenly" style={styles.strip}>
      {outcomes.map((isCorrect, index) =>
        isCorrect ? (
          <CheckCircleIcon key={index} size={24} weight="fill" color={colors.foreground.success} />
        ) : (
          <XCircleIcon key={index} size={24} weight="bold" color={colors.foreground.streak} />
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: spacing.x2,
    paddingVertical: spacing.x3,
    borderRadius: radii.button,
    backgroundColor: colors.background.card,
  },
});
