import type { Axes } from '../../../components/scene/sky-projection.types';

/**
 * The axes of the Milky Way photograph: toward its center, toward a quarter of its width from the left, and toward its
 * top edge. They are a least-squares fit of the 150 brightest stars to the photograph, which is about 4° off galactic
 * coordinates.
 */
export const MILKY_WAY_AXES: Axes = [
  [-0.00115, -0.89091, -0.45417],
  [0.47957, -0.39903, 0.78153],
  [-0.8775, -0.21691, 0.42771],
];
