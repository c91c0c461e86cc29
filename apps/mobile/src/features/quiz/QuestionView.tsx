import { getQuestion } from '@orbitling/content';
import { Entrance, Grid, radii, Row, sizes, spacing, Stack, Text, useAnnouncement, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../components/Illustration';
import { ReadAloudButton } from '../read-aloud/ReadAloudButton';
import type { ReadAloud } from '../read-aloud/useReadAloud';
import { ChoiceButton, type ChoiceState } from './components/ChoiceButton';
import { quizMessages as messages } from './quiz.messages';
import type { SessionItem } from './session.schema';

const PROMPT_RESERVED_WIDTH = 2 * spacing.screenEdge + spacing.x3 + sizes.touchTarget;

type QuestionViewProps = {
  item: SessionItem;
  imageAsset?: string;
  /** Shown above the prompt. */
  banner?: ReactNode;
  /** Marks the correct choice and stops further selection. */
  isRevealed: boolean;
  readAloud: ReadAloud;
  onSelect: (choiceIndex: number) => void;
};

export function QuestionView({
  item,
  imageAsset,
  banner,
  isRevealed,
  readAloud,
  onSelect,
}: QuestionViewProps): ReactElement {
  const { isWide, isLandscape, isCompact, isLargeText } = useLayout();
  const { prompt, choices, choiceImageAssets, correctIndex } = getQuestion(item.questionId);
  useAnnouncement(prompt);

  function getChoiceState(choiceIndex: number, position: number): ChoiceState {
    const isSelected = choiceIndex === item.selectedIndex;
    if (isRevealed && choiceIndex === correctIndex) return 'correct';
    if (isRevealed) return isSelected ? 'wrong' : 'dimmed';
    if (isSelected) return 'selected';
    return readAloud.position?.partIndex === position + 1 ? 'spoken' : 'idle';
  }

  return (
    <Entrance style={isLandscape ? styles.columns : [styles.column, isWide && styles.centered]}>
      <Stack isFlexible={isLandscape}>
        {banner}
        {imageAsset !== undefined && !isCompact && (
          <Illustration asset={imageAsset} aspectRatio={isWide && !isLargeText ? 1.6 : 2.2} style={styles.picture} />
        )}
        <Row justify="space-between" align={isLargeText ? 'flex-start' : 'center'}>
          <Text
            variant={isCompact ? 'heading' : 'title'}
            role="heading"
            testID="question-prompt"
            reservedWidth={PROMPT_RESERVED_WIDTH}
          >
            {prompt}
          </Text>
          <ReadAloudButton readAloud={readAloud} />
        </Row>
      </Stack>
      <Stack role="radiogroup" aria-label={prompt} isFlexible={isLandscape}>
        <Grid columnCount={choiceImageAssets && !isLargeText ? 2 : 1} gap="x2">
          {item.choiceOrder.map((choiceIndex, position) => (
            <ChoiceButton
              key={choiceIndex}
              letter={messages.choiceLetters[position]}
              text={choices[choiceIndex]}
              imageAsset={choiceImageAssets?.[choiceIndex]}
              state={getChoiceState(choiceIndex, position)}
              isSelected={choiceIndex === item.selectedIndex}
              isDisabled={isRevealed}
              onPress={() => onSelect(choiceIndex)}
            />
          ))}
        </Grid>
      </Stack>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', gap: spacing.x3, width: '100%', maxWidth: sizes.column },
  centered: { flexGrow: 1, justifyContent: 'center' },
  columns: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.x10 },
  picture: { borderRadius: radii.card },
});
