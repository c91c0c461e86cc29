import type { Painter } from '../../components/scene/painter.types';
import type { UnitSystem } from '../settings/units.rules';
import type { HandsOnScene, SceneState } from './hands-on.types';

function skipShape(): void {
  'worklet';
}

/** The text of every label that `drawScene` draws for `state`, in drawing order. */
export function getSceneLabels(
  drawScene: HandsOnScene['drawScene'],
  state: SceneState,
  unitSystem: UnitSystem,
): string[] {
  'worklet';
  const labels: string[] = [];
  const painter: Painter = {
    drawBackground: skipShape,
    drawSprite: skipShape,
    drawCircle: skipShape,
    drawGlow: skipShape,
    drawPath: skipShape,
    drawLabel: (text) => labels.push(text),
  };
  drawScene(painter, state, unitSystem);
  return labels;
}
