import { CATEGORIES, CATEGORY_TITLES } from '@orbitling/content';
import { colors, Grid, PressableSurface, radii, SectionTitle, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import type { MatchSettings } from '../multiplayer.types';

const TOPICS = ['mixed', ...CATEGORIES] as const;
const PICTURE_INSET = 3;

type Topic = MatchSettings['topic'];

type TopicPickerProps = { selectedTopic: Topic; onSelect: (topic: Topic) => void };

export function TopicPicker({ selectedTopic, onSelect }: TopicPickerProps): ReactElement {
  const { isWide, isLargeText, isStacked } = useLayout();
  const gridColumnCount = isWide && !isLargeText ? 4 : 3;
  return (
    <Stack role="radiogroup" aria-label={messages.topic}>
      <SectionTitle>{messages.topic}</SectionTitle>
      <Grid columnCount={isStacked ? 1 : gridColumnCount} gap="x1_5">
        {TOPICS.map((topic) => {
          const isSelected = topic === selectedTopic;
          return (
            <PressableSurface
              key={topic}
              role="radio"
              aria-checked={isSelected}
              surface={isSelected ? 'primary' : 'raised'}
              feedback="select"
              onPress={() => onSelect(topic)}
              style={[styles.topic, isStacked && styles.listTopic]}
            >
              <View style={isStacked && styles.listPicture}>
                <Illustration
                  asset={topic === 'mixed' ? 'explore/solar-system' : `categories/${topic}`}
                  aspectRatio={1.5}
                  style={styles.picture}
                />
              </View>
              <View style={styles.caption}>
                <Text
                  variant="captionStrong"
                  color={isSelected ? 'onPrimary' : 'default'}
                  align={isStacked ? 'left' : 'center'}
                >
                  {CATEGORY_TITLES[topic]}
                </Text>
              </View>
            </PressableSurface>
          );
        })}
      </Grid>
    </Stack>
  );
}

const styles = StyleSheet.create({
  topic: { flexGrow: 1, padding: PICTURE_INSET, borderRadius: radii.button },
  listTopic: { flexDirection: 'row', alignItems: 'center', gap: spacing.x3 },
  listPicture: { width: 108 },
  picture: { borderRadius: radii.button - PICTURE_INSET, backgroundColor: colors.background.page },
  caption: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', paddingVertical: spacing.x1 },
});
