/** The colors of the lesson artwork. */
export const PALETTE = {
  night: '#0D1033',
  indigo: '#272E6B',
  shadow: '#150C48',
  purple: '#5B35D5',
  violet: '#9B7BFF',
  pink: '#FF7EC8',
  coral: '#FF6B6B',
  orange: '#FF8A3D',
  gold: '#FFC83D',
  cream: '#FFF3D6',
  green: '#3DDC97',
  mint: '#B8FFD9',
  cyan: '#7CF3FF',
  sky: '#4CC3FF',
  white: '#FFFFFF',
};

export const SUN_ASSET = 'hands-on/glowing-sun';

/** The width of a sprite, glow included, in radii of the body that it shows. */
export const BODY_SPRITE_RADII = 2.5;
export const SUN_SPRITE_RADII = 5;
