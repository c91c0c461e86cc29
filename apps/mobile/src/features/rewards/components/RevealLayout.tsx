import { Button, Pill, Screen, Stack, useAnnouncement } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { createScript } from '../../read-aloud/read-aloud.rules';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { revealMessages as messages } from '../rewards.messages';
import type { RewardRevealModel } from '../useRewardReveal';

type RevealLayoutProps = { model: RewardRevealModel; scriptParts: string[]; children: ReactNode };

export function RevealLayout({ model, scriptParts, children }: RevealLayoutProps): ReactElement {
  const { phase, rewardNumber, rewardCount, onAdvance } = model;
  const nextLabel = rewardNumber < rewardCount ? messages.next : commonMessages.done;
  const readAloud = useReadAloud(scriptParts);
  useAnnouncement(createScript(scriptParts));
  return (
    <Screen
      glow="violet"
      hasConfetti={phase === 'revealed'}
      header={
        <ScreenHeader kind="close">
          {rewardCount > 1 && <Pill text={messages.position(rewardNumber, rewardCount)} />}
          <ReadAloudButton readAloud={readAloud} />
        </ScreenHeader>
      }
      footer={
        <Button
          label={phase === 'sealed' ? messages.flip : nextLabel}
          isDisabled={phase === 'opening'}
          onPress={onAdvance}
        />
      }
    >
      <Stack align="center" justify="center" style={styles.content}>
        {children}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
