import { SegmentedControl } from '@orbitling/ui';
import { useState, type ReactElement } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { SceneChoice, SceneState, SceneValues } from '../hands-on.types';

type ChoiceRowProps = { choice: SceneChoice; values: SceneValues; onChange: (changes: Partial<SceneState>) => void };

export function ChoiceRow({ choice, values, onChange }: ChoiceRowProps): ReactElement {
  const sharedIndex = values[choice.field];
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  useAnimatedReaction(
    () => sharedIndex?.get() ?? null,
    (index) => scheduleOnRN(setSelectedIndex, index),
  );
  return (
    <SegmentedControl
      label={choice.label}
      options={choice.optionLabels.map((label, index) => ({ label, value: index }))}
      value={selectedIndex}
      onChange={(index) => onChange(choice.onSelect(index))}
    />
  );
}
