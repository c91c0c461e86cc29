import { AnimatedText, Card, Row, Slider, spacing, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { multiplayerMessages as messages } from '../multiplayer.messages';
import type { MatchSettings } from '../multiplayer.types';
import { TopicPicker } from './TopicPicker';

/** Two digits at the default font scale. */
const COUNT_WIDTH = 30;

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
  const { fontScale } = useLayout();
  const count = useSharedValue(settings.questionCount);
  const countText = useDerivedValue(() => String(count.get()));
  return (
    <>
      <Card>
        <View style={styles.count}>
          <Row justify="space-between">
            <Text variant="heading">{countLabel}</Text>
            <View style={{ width: COUNT_WIDTH * fontScale }}>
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
      <TopicPicker selectedTopic={settings.topic} onSelect={(topic) => onChange({ ...settings, topic })} />
    </>
  );
}

const styles = StyleSheet.create({
  count: { marginBottom: -spacing.x2 },
});
