import { WORLDS } from '../surface-walk/worlds.constants';
import { GRID_MODULES } from './explore.constants';
import { getModuleDetail } from './explore.rules';

const WORLDS_MODULE = GRID_MODULES.find(({ route }) => route === 'Worlds');

test('a module without discoveries shows its invitation', () => {
  expect(getModuleDetail(WORLDS_MODULE, { probes: ['juno'] })).toBe('Jump on 8 worlds');
});

test('a module with discoveries shows their count', () => {
  expect(getModuleDetail(WORLDS_MODULE, { 'worlds-walked': ['moon', 'mars', 'io'] })).toBe(
    `3 of ${WORLDS.length} visited`,
  );
});
