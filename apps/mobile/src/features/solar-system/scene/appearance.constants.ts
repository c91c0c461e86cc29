import type { BodyId } from '../solar-system.types';
import type { Appearance, SpriteStyle } from './scene.types';

const SATURN_RINGS = [
  { radius: 1.33, width: 0.2, color: '#A8866E' },
  { radius: 1.51, width: 0.2, color: '#EBC88A' },
  { radius: 1.71, width: 0.24, color: '#FFEDC2' },
  { radius: 2.01, width: 0.19, color: '#E0BC84' },
  { radius: 2.16, width: 0.05, color: '#C4A078' },
];

const URANUS_RINGS = [
  { radius: 1.42, width: 0.04, color: '#A9D6EC' },
  { radius: 1.6, width: 0.08, color: '#DDFAFF' },
];

function createDiscStyle(bodyId: BodyId): SpriteStyle {
  return { imageAsset: `solar-system/${bodyId}-disc`, lighting: 'shaded' };
}

export const APPEARANCES: Record<BodyId, Appearance> = {
  sun: {
    style: { imageAsset: 'objects/sun', lighting: 'emissive' },
    color: '#FF9A3D',
    schematicRadius: 0.112,
    schematicZoom: 3.2,
    framedRadiusKm: 260e6,
  },
  mercury: {
    style: createDiscStyle('mercury'),
    color: '#CFC3C9',
    schematicRadius: 0.03,
    schematicZoom: 19,
    framedRadiusKm: 9000,
  },
  venus: {
    style: createDiscStyle('venus'),
    color: '#FFD98A',
    schematicRadius: 0.047,
    schematicZoom: 11,
    framedRadiusKm: 19_000,
  },
  earth: {
    style: createDiscStyle('earth'),
    color: '#4CC3FF',
    schematicRadius: 0.052,
    schematicZoom: 11,
    framedRadiusKm: 470_000,
  },
  moon: {
    style: createDiscStyle('moon'),
    color: '#E0E1F5',
    schematicRadius: 0.016,
    schematicZoom: 30,
    framedRadiusKm: 7000,
  },
  mars: {
    style: { ...createDiscStyle('mars'), equatorTilt: -12 },
    color: '#FF8A5C',
    schematicRadius: 0.039,
    schematicZoom: 15,
    framedRadiusKm: 27_000,
  },
  'asteroid-belt': {
    style: { imageAsset: 'objects/asteroid', lighting: 'rotated' },
    color: '#CDB8B4',
    schematicRadius: 0.026,
    schematicZoom: 1.5,
    framedRadiusKm: 540e6,
  },
  jupiter: {
    style: createDiscStyle('jupiter'),
    color: '#F5B98A',
    schematicRadius: 0.095,
    schematicZoom: 5,
    framedRadiusKm: 2.1e6,
  },
  saturn: {
    style: { ...createDiscStyle('saturn'), rings: SATURN_RINGS, equatorTilt: -18 },
    color: '#F3D595',
    schematicRadius: 0.074,
    schematicZoom: 6.8,
    framedRadiusKm: 1.35e6,
  },
  uranus: {
    style: { ...createDiscStyle('uranus'), rings: URANUS_RINGS, equatorTilt: -74 },
    color: '#8BE1E6',
    schematicRadius: 0.058,
    schematicZoom: 5.6,
    framedRadiusKm: 820_000,
  },
  neptune: {
    style: { ...createDiscStyle('neptune'), equatorTilt: 16 },
    color: '#6E9BFF',
    schematicRadius: 0.058,
    schematicZoom: 9.5,
    framedRadiusKm: 410_000,
  },
  pluto: {
    style: { ...createDiscStyle('pluto'), equatorTilt: -32 },
    color: '#E8B9C8',
    schematicRadius: 0.028,
    schematicZoom: 18,
    framedRadiusKm: 24_000,
  },
  halley: {
    style: { imageAsset: 'solar-system/halley-nucleus', lighting: 'rotated' },
    color: '#7CF3FF',
    schematicRadius: 0.028,
    schematicZoom: 3.4,
    framedRadiusKm: 300e6,
  },
};
