import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { getRangeFraction } from '../../../platform/interpolation.rules';
import type { Star } from '../constellations.types';

/**
 * The star texture is a spatial index that the sky shader reads, so that no JavaScript runs per star and frame. The sky
 * is divided like a cube into 6 faces of `GRID_SIZE`² cells, and each cell lists the stars whose glow touches it.
 *
 * A layer of the texture has one texel per cell, with the faces side by side. Slot `n` of a cell's list takes layers
 * `2n` (red and green: u, blue: glow radius) and `2n + 1` (red and green: v, blue: warmth). A radius of 0 ends the list.
 */
export const GRID_SIZE = 48;
export const SLOT_COUNT = 20;
export const TEXTURE_WIDTH = 6 * GRID_SIZE;
export const TEXTURE_HEIGHT = 2 * SLOT_COUNT * GRID_SIZE;
/** u and v run from -1 to 1 across a face. Stars beyond its edge are stored up to this limit. */
export const FACE_LIMIT = 1.5;
/** The glow radius that the byte 255 stands for, in radians. */
export const MAXIMUM_GLOW_RADIUS = 7.5 * RADIANS_PER_DEGREE;

const FAINTEST_MAGNITUDE = 6;
const FAINTEST_GLOW_RADIUS = 0.52 * RADIANS_PER_DEGREE;
const GLOW_GROWTH_PER_MAGNITUDE = 1.42;
const HOTTEST_KELVIN = 25_000;
const COOLEST_KELVIN = 3000;
const BYTES_PER_TEXEL = 4;
const LAYER_BYTE_COUNT = TEXTURE_WIDTH * GRID_SIZE * BYTES_PER_TEXEL;
/** An RGBA texel, read as a little-endian integer. */
const OPAQUE_BLACK = 0xff000000;

export type StarTexture = { pixels: Uint8Array; longestListLength: number };

type FacePosition = { faceIndex: number; u: number; v: number };

/** In radians, at the chart's minimum scale. */
function getGlowRadius({ magnitude }: Star): number {
  return FAINTEST_GLOW_RADIUS * GLOW_GROWTH_PER_MAGNITUDE ** (FAINTEST_MAGNITUDE - magnitude);
}

/** 0 for a blue star and 1 for a red one. Perceived color follows the reciprocal of the temperature. */
function getWarmth({ temperatureKelvin }: Star): number {
  return getRangeFraction(1 / temperatureKelvin, 1 / HOTTEST_KELVIN, 1 / COOLEST_KELVIN);
}

function getFacePositions({ direction }: Star): FacePosition[] {
  const [x, y, z] = direction;
  return [
    { faceIndex: x < 0 ? 1 : 0, u: y / Math.abs(x), v: z / Math.abs(x) },
    { faceIndex: y < 0 ? 3 : 2, u: z / Math.abs(y), v: x / Math.abs(y) },
    { faceIndex: z < 0 ? 5 : 4, u: x / Math.abs(z), v: y / Math.abs(z) },
  ].filter(({ u, v }) => Math.abs(u) < FACE_LIMIT && Math.abs(v) < FACE_LIMIT);
}

function toGridIndex(coordinate: number): number {
  return Math.floor(((coordinate + 1) / 2) * GRID_SIZE);
}

function getTouchedCellIndexes({ faceIndex, u, v }: FacePosition, glowRadius: number): number[] {
  // An angle covers more of a face toward its edges.
  const margin = glowRadius * Math.sqrt((1 + u * u + v * v) * (1 + Math.max(u * u, v * v)));
  const lastRow = Math.min(GRID_SIZE - 1, toGridIndex(v + margin));
  const lastColumn = Math.min(GRID_SIZE - 1, toGridIndex(u + margin));
  const cellIndexes = [];
  for (let row = Math.max(0, toGridIndex(v - margin)); row <= lastRow; row += 1) {
    for (let column = Math.max(0, toGridIndex(u - margin)); column <= lastColumn; column += 1) {
      cellIndexes.push(row * TEXTURE_WIDTH + faceIndex * GRID_SIZE + column);
    }
  }
  return cellIndexes;
}

function writeTexel(pixels: Uint8Array, byteOffset: number, coordinate: number, fraction: number): void {
  const encodedCoordinate = Math.round(((coordinate / FACE_LIMIT + 1) / 2) * 0xffff);
  pixels[byteOffset] = encodedCoordinate >> 8;
  pixels[byteOffset + 1] = encodedCoordinate & 0xff;
  pixels[byteOffset + 2] = Math.round(fraction * 0xff);
}

/** A cell keeps the first `SLOT_COUNT` of its stars, so `stars` is sorted brightest first. */
export function createStarTexture(stars: Star[]): StarTexture {
  const pixels = new Uint8Array(new Uint32Array(TEXTURE_WIDTH * TEXTURE_HEIGHT).fill(OPAQUE_BLACK).buffer);
  const listLengths = new Uint16Array(TEXTURE_WIDTH * GRID_SIZE);
  let longestListLength = 0;

  for (const star of stars) {
    const glowRadius = getGlowRadius(star);
    const warmth = getWarmth(star);
    for (const position of getFacePositions(star)) {
      for (const cellIndex of getTouchedCellIndexes(position, glowRadius)) {
        const slotIndex = listLengths[cellIndex] ?? 0;
        listLengths[cellIndex] = slotIndex + 1;
        longestListLength = Math.max(longestListLength, slotIndex + 1);
        if (slotIndex >= SLOT_COUNT) continue;
        const byteOffset = 2 * slotIndex * LAYER_BYTE_COUNT + cellIndex * BYTES_PER_TEXEL;
        writeTexel(pixels, byteOffset, position.u, glowRadius / MAXIMUM_GLOW_RADIUS);
        writeTexel(pixels, byteOffset + LAYER_BYTE_COUNT, position.v, warmth);
      }
    }
  }
  return { pixels, longestListLength };
}
