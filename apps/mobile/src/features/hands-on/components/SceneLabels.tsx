import { Row } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { useDerivedValue } from 'react-native-reanimated';
import { LabelPill } from '../../../components/PictureLabel';
import { usePreferences } from '../../settings/usePreferences';
import { getSceneLabels } from '../scene-labels.rules';
import { readSceneState } from '../scene-state.store';
import type { HandsOnModel } from '../useHandsOn';
import { useDelayedValue } from '../useDelayedValue';

/** The labels are joined into one string, because `useDelayedValue` compares by identity. */
const SEPARATOR = '\n';

/** Repeats the labels of the canvas, which have a fixed size, in text that scales. A choice shows its own labels. */
export function SceneLabels({ model }: { model: HandsOnModel }): ReactElement | null {
  const { values } = model;
  const { drawScene, initialState, choice } = model.scene;
  const { unitSystem } = usePreferences();
  const labels = useDerivedValue(() => getSceneLabels(drawScene, readSceneState(values), unitSystem).join(SEPARATOR));
  const initialLabels = getSceneLabels(drawScene, initialState, unitSystem).join(SEPARATOR);
  const shownLabels = useDelayedValue(labels, initialLabels, 'throttle')
    .split(SEPARATOR)
    .filter((label) => label !== '' && !choice?.optionLabels.includes(label));
  if (shownLabels.length === 0) return null;
  return (
    <Row gap="x1_5" justify="center" isWrapping>
      {shownLabels.map((label) => (
        <LabelPill key={label} text={label} />
      ))}
    </Row>
  );
}
