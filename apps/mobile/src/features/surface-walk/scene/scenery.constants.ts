import type { WorldId } from '../surface-walk.types';

/** Radians: `azimuth` clockwise from north, `elevation` above the horizon. */
export type SkyPosition = { azimuth: number; elevation: number };

export type Scenery = {
  skyColors: Record<'zenith' | 'horizon' | 'glow', string>;
  groundColors: Record<'lowland' | 'highland' | 'highlight' | 'shadow' | 'marking' | 'rock' | 'haze', string>;
  liquidColors?: Record<'shallows' | 'depths', string>;
  /** Per meter. */
  hazeDensity: number;
  /** 0 to 1. A sky without clouds has stars. */
  cloudOpacity: number;
  /** The strength of each fine pattern on the ground, 0 to 1. */
  patterns: { dimples: number; ripples: number; cracks: number };
  sun: SkyPosition & { opacity: number };
  /** `size` is the side of the picture, in focal lengths. */
  planet?: SkyPosition & { imageAsset: string; size: number; opacity: number };
};

const SUN_AHEAD = { azimuth: -0.22, elevation: 0.42, opacity: 1 };
/** The pictures of the planets are lit from the left. */
const SUN_ON_LEFT = { azimuth: -1.7, elevation: 0.5, opacity: 1 };

export const SCENERY: Record<WorldId, Scenery> = {
  moon: {
    skyColors: { zenith: '#080A26', horizon: '#28267A', glow: '#FFF3D6' },
    groundColors: {
      lowland: '#B3B7E3',
      highland: '#C9CDF3',
      highlight: '#F7F6FF',
      shadow: '#453C94',
      marking: '#7779BD',
      rock: '#9A9ED6',
      haze: '#6C6CBA',
    },
    hazeDensity: 0.002,
    cloudOpacity: 0,
    patterns: { dimples: 1, ripples: 0, cracks: 0 },
    sun: SUN_ON_LEFT,
    planet: { imageAsset: 'objects/earth', azimuth: 0.1, elevation: 0.38, size: 0.3, opacity: 1 },
  },
  mars: {
    skyColors: { zenith: '#B45F62', horizon: '#FFDCAC', glow: '#EAF4FF' },
    groundColors: {
      lowland: '#DB663C',
      highland: '#E07A4C',
      highlight: '#FFB878',
      shadow: '#772A4E',
      marking: '#C24E36',
      rock: '#AD4636',
      haze: '#F5B088',
    },
    hazeDensity: 0.003,
    cloudOpacity: 0.16,
    patterns: { dimples: 0, ripples: 1, cracks: 0 },
    sun: SUN_AHEAD,
  },
  mercury: {
    skyColors: { zenith: '#0E0A2B', horizon: '#40265F', glow: '#FFC85C' },
    groundColors: {
      lowland: '#C4A894',
      highland: '#C9AE9C',
      highlight: '#FFEBC7',
      shadow: '#47305F',
      marking: '#7F6773',
      rock: '#9C8384',
      haze: '#8A6A88',
    },
    hazeDensity: 0.002,
    cloudOpacity: 0,
    patterns: { dimples: 1, ripples: 0, cracks: 0 },
    sun: SUN_AHEAD,
  },
  venus: {
    skyColors: { zenith: '#B06A1C', horizon: '#FFE27A', glow: '#FFF6C2' },
    groundColors: {
      lowland: '#8C4C3C',
      highland: '#5A2A3E',
      highlight: '#E59A48',
      shadow: '#45203F',
      marking: '#FF5A1F',
      rock: '#74403A',
      haze: '#EDB04E',
    },
    hazeDensity: 0.003,
    cloudOpacity: 0.5,
    patterns: { dimples: 0, ripples: 0, cracks: 1 },
    sun: { ...SUN_AHEAD, opacity: 0 },
  },
  io: {
    skyColors: { zenith: '#0F0930', horizon: '#54206B', glow: '#FFF3D6' },
    groundColors: {
      lowland: '#FAD03F',
      highland: '#F0A935',
      highlight: '#FFF5A8',
      shadow: '#7A2C55',
      marking: '#E8792B',
      rock: '#B5533A',
      haze: '#B8586A',
    },
    liquidColors: { shallows: '#FFE45C', depths: '#F5321E' },
    hazeDensity: 0.0018,
    cloudOpacity: 0,
    patterns: { dimples: 0, ripples: 0.35, cracks: 0 },
    sun: SUN_ON_LEFT,
    planet: { imageAsset: 'objects/jupiter', azimuth: 0.1, elevation: 0.33, size: 0.72, opacity: 1 },
  },
  europa: {
    skyColors: { zenith: '#050D30', horizon: '#17458F', glow: '#FFF3D6' },
    groundColors: {
      lowland: '#A6DBF7',
      highland: '#DDF6FF',
      highlight: '#FFFFFF',
      shadow: '#3F62C9',
      marking: '#B8543F',
      rock: '#9FD8F7',
      haze: '#6FA8E5',
    },
    hazeDensity: 0.0022,
    cloudOpacity: 0,
    patterns: { dimples: 0, ripples: 0, cracks: 0.5 },
    sun: SUN_ON_LEFT,
    planet: { imageAsset: 'objects/jupiter', azimuth: -0.12, elevation: 0.34, size: 0.46, opacity: 1 },
  },
  titan: {
    skyColors: { zenith: '#7D3520', horizon: '#FFA846', glow: '#FFD48A' },
    groundColors: {
      lowland: '#B06A35',
      highland: '#8F5030',
      highlight: '#F0A857',
      shadow: '#40224A',
      marking: '#7A432F',
      rock: '#D9B08C',
      haze: '#E58C3C',
    },
    liquidColors: { shallows: '#7C5C94', depths: '#1F1B52' },
    hazeDensity: 0.0045,
    cloudOpacity: 0.24,
    patterns: { dimples: 0, ripples: 0.9, cracks: 0 },
    sun: { ...SUN_ON_LEFT, opacity: 0.5 },
    planet: { imageAsset: 'objects/saturn', azimuth: 0.06, elevation: 0.38, size: 0.6, opacity: 0.55 },
  },
  pluto: {
    skyColors: { zenith: '#070822', horizon: '#3577DB', glow: '#DDEBFF' },
    groundColors: {
      lowland: '#FCE4D6',
      highland: '#C2C4F7',
      highlight: '#FFF8F2',
      shadow: '#4A3C9E',
      marking: '#C47C74',
      rock: '#C48A8C',
      haze: '#8496E3',
    },
    hazeDensity: 0.0018,
    cloudOpacity: 0,
    patterns: { dimples: 0.3, ripples: 0, cracks: 0.4 },
    sun: SUN_ON_LEFT,
    planet: { imageAsset: 'objects/charon', azimuth: 0.02, elevation: 0.42, size: 0.36, opacity: 1 },
  },
};
