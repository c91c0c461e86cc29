import { getSceneLabels } from './scene-labels.rules';
import { TILT_EARTH_SCENE } from './scenes/tilt-earth.scene';

test('the labels of a scene follow its state', () => {
  const labels = getSceneLabels(TILT_EARTH_SCENE.drawScene, { tiltDegrees: 23, month: 0.5 }, 'metric');

  expect(labels).toEqual(['January', 'North: winter', 'South: summer']);
});
