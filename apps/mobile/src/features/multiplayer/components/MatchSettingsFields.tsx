import { CATEGORIES, CATEGORY_TITLES } from '@orbitling/content';
import {
  AnimatedText,
  Card,
  colors,
  Grid,
  PressableSurface,
  radii,
  Row,
  SectionTitle,
  Slider,
  spacing,
  Stack,
  Text,
  useLayout,
} from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { Illustration } from '../../../components/Illustration';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import type { MatchSettings } from '../multiplayer.types';

const TOPICS = ['mixed', ...CATEGORIES] as const;

type MatchSettingsFieldsProps = {
  settings: MatchSettings;
  countLabel: string;
  countRange: { minimum: number; maximum: number };
  onChange: (settings: MatchSettings) => void;
};

export function MatchSettingsFields({
  settings,
  countLabel,
  countRange,
  onChange,
}: MatchSettingsFieldsProps): ReactElement {
  const { isWide, isLargeText } = useLayout();
  const columnCount = (isWide ? 4 : 3) - (isLargeText ? 1 : 0);
  const count = useSharedValue(settings.questionCount);
  const countText = useDerivedValue(() => String(count.get()));
  return (
    <>
      <Card>
        <View style={styles.count}>
          <Row justify="space-between">
            <Text variant="heading">{countLabel}</Text>
            <View style={{ width: isLargeText ? 72 : 40 }}>
              <AnimatedText text={countText} label={countLabel} variant="title" color="primary" align="right" />
            </View>
          </Row>
          <Slider
            label={countLabel}
            value={count}
            minimum={countRange.minimum}
            maximum={countRange.maximum}
            step={1}
            color="primary"
            formatValue={messages.questionCount}
            onSlideEnd={(questionCount) => onChange({ ...settings, questionCount })}
          />
        </View>
      </Card>
      <Stack role="radiogroup" aria-label={messages.topic}>
        <SectionTitle>{messages.topic}</SectionTitle>
        <Grid columnCount={columnCount} gap="x1_5">
          {TOPICS.map((topic) => {
            const isSelected = topic === settings.topic;
            return (
              <PressableSurface
                key={topic}
                role="radio"
                aria-checked={isSelected}
                surface={isSelected ? 'primary' : 'raised'}
                feedback="select"
                onPress={() => onChange({ ...settings, topic })}
                style={styles.topic}
              >
                <Illustration
                  asset={topic === 'mixed' ? 'explore/solar-system' : `categories/${topic}`}
                  aspectRatio={1.5}
                  style={styles.picture}
                />
                <View style={styles.caption}>
                  <Text variant="captionStrong" color={isSelected ? 'onPrimary' : 'default'} align="center">
                    {CATEGORY_TITLES[topic]}
                  </Text>
                </View>
              </PressableSurface>
            );
          })}
        </Grid>
      </Stack>
    </>
  );
}

const PICTURE_INSET = 3;

const styles = StyleSheet.create({
  count: { marginBottom: -spacing.x2 },
  topic: { flexGrow: 1, padding: PICTURE_INSET, borderRadius: radii.button },
  picture: { borderRadius: radii.button - PICTURE_INSET, backgroundColor: colors.background.page },
  caption: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.x1 },
});
