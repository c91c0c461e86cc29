import { CATEGORIES, CATEGORY_TITLES } from '@orbitling/content';
import { Card, Grid, ListGroup, ListRow, Row, Screen, SectionTitle, Stack, Text, useLayout } from '@orbitling/ui';
import { BarbellIcon } from 'phosphor-react-native/src/icons/Barbell';
import type { ReactElement } from 'react';
import { Mascot } from '../../components/Mascot';
import { PictureTile } from '../../components/PictureTile';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTileColumnCount } from '../../components/useTileColumnCount';
import type { ScreenProps } from '../../platform/navigation.types';
import { useToday } from '../../platform/useNow';
import { getDueMistakeIds } from '../progress/answers.rules';
import { getDifficulty } from '../progress/skill.rules';
import { useProgress } from '../progress/useProgress';
import { quizMessages as messages } from './quiz.messages';

export function QuizCategoriesScreen({ navigation }: ScreenProps<'QuizCategories'>): ReactElement {
  const progress = useProgress();
  const dueCount = getDueMistakeIds(progress, useToday()).length;
  const { isStacked } = useLayout();
  const columnCount = useTileColumnCount();
  return (
    <Screen width="page" header={<ScreenHeader title={messages.pickerTitle} />}>
      <Card surface="feature" onPress={() => navigation.navigate('Quiz', { topic: 'mixed' })}>
        <Row>
          <Stack gap="x0_5" isFlexible>
            <Text variant="captionStrong" color="primary">
              {messages.level(getDifficulty(progress.skillRating))}
            </Text>
            <Text variant="title">{CATEGORY_TITLES.mixed}</Text>
            <Text variant="caption" color="reading">
              {messages.mixedDetail}
            </Text>
          </Stack>
          {!isStacked && <Mascot pose="wave" size={88} />}
        </Row>
      </Card>
      <ListGroup>
        <ListRow
          icon={BarbellIcon}
          iconColor="streak"
          title={messages.practice}
          detail={messages.practiceDetail(dueCount)}
          onPress={() => navigation.navigate('Quiz', { topic: 'practice' })}
        />
      </ListGroup>
      <SectionTitle>{messages.topics}</SectionTitle>
      <Grid columnCount={columnCount}>
        {CATEGORIES.map((topic) => {
          const score = progress.categoryScores[topic];
          const detail = score ? messages.accuracy(score.correctCount, score.answerCount) : messages.notPlayed;
          return (
            <PictureTile
              key={topic}
              asset={`categories/${topic}`}
              title={CATEGORY_TITLES[topic]}
              detail={detail}
              onPress={() => navigation.navigate('Quiz', { topic })}
            />
          );
        })}
      </Grid>
    </Screen>
  );
}
