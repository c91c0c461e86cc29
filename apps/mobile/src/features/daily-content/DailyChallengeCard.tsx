import { Button, colors, Pill, ProgressBar, radii, Row, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { CHALLENGE_QUESTION_COUNT } from './daily-content.constants';
import { challengeMessages as messages } from './daily-content.messages';
import { useChallengeState } from './useChallengeState';

// Not `Mascot`, whose animation would keep running while Home is mounted behind other screens.
const MASCOT_ASSETS = { ready: 'mascot/wave', 'in-progress': 'mascot/think', done: 'mascot/cheer' };
const MASCOT_SIZE = 146;

/** `isPrimary` gives the card its screen's solid button. */
export function DailyChallengeCard({ isPrimary }: { isPrimary: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { isStacked } = useLayout();
  const { status, answerCount } = useChallengeState();
  return (
    <Row gap="x1" justify="space-between" style={styles.card}>
      {!isStacked && <Illustration asset="rewards/challenge-sky" fit="cover" style={StyleSheet.absoluteFill} />}
      <Stack align="flex-start" style={styles.content}>
        <Stack gap="x1" style={styles.summary}>
          {isStacked && <Illustration asset={MASCOT_ASSETS[status]} size={MASCOT_SIZE / 2} />}
          <Text variant="captionStrong" color="primary" role="heading">
            {messages.title}
          </Text>
          <Text variant="title">{messages.headlines[status]}</Text>
          {status === 'in-progress' && (
            <>
              <Text variant="caption">{messages.progress(answerCount)}</Text>
              <ProgressBar color="success" fraction={answerCount / CHALLENGE_QUESTION_COUNT} label={messages.title} />
            </>
          )}
          {status === 'done' && <Text variant="caption">{messages.comeBack}</Text>}
        </Stack>
        {status === 'done' ? (
          <Pill icon={CheckCircleIcon} iconColor="success" text={messages.earned} />
        ) : (
          <Button
            variant={isPrimary ? 'primary' : 'secondary'}
            size="medium"
            icon={PlayIcon}
            label={messages.actions[status]}
            onPress={() => navigation.navigate('DailyChallenge')}
          />
        )}
      </Stack>
      {!isStacked && <Illustration asset={MASCOT_ASSETS[status]} size={MASCOT_SIZE} style={styles.mascot} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.x4,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.background.feature,
  },
  content: { flexShrink: 1 },
  summary: { alignSelf: 'stretch' },
  // The mascot takes the remaining width, so that the button's label never wraps for it.
  mascot: { flex: 1, maxWidth: MASCOT_SIZE, marginTop: -spacing.x3, marginRight: -spacing.x2 },
});
