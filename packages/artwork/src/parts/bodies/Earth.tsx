import { geoCircle, geoOrthographic, geoPath } from 'd3-geo';
import type { ReactElement } from 'react';
import { feature } from 'topojson-client';
import { Group } from '../core/Group';
import { PALETTE } from '../core/palette';
import { Sphere, type BodyProps } from '../core/Sphere';
import { SurfacePatch } from './surface';

const TOPOLOGY: Parameters<typeof feature>[0] = require('world-atlas/land-110m.json');
const LAND_FEATURES = Object.values(TOPOLOGY.objects).map((object) => feature(TOPOLOGY, object));

/** A circle on the globe, in degrees. */
type Region = [longitude: number, latitude: number, radius: number];

const DESERTS: Region[] = [
  [-9, 23, 9],
  [3, 24, 10],
  [15, 23, 10],
  [27, 23, 10],
  [45, 23, 11],
  [60, 32, 8],
  [62, 42, 6],
  [85, 39, 6],
  [96, 41, 6],
  [106, 43, 5],
  [123, -25, 8],
  [135, -26, 8],
  [19, -25, 7],
  [-112, 34, 6],
  [-105, 28, 4],
  [-70, -23, 4],
];
const FORESTS: Region[] = [
  [-68, -3, 8],
  [-57, -5, 8],
  [15, 0, 5],
  [24, -1, 6],
  [108, 4, 15],
  [140, -5, 7],
  [-120, 57, 7],
  [-104, 56, 6],
  [-89, 52, 6],
  [-74, 51, 6],
  [28, 63, 6],
  [50, 61, 6],
  [74, 61, 7],
  [100, 61, 8],
  [126, 60, 8],
];
const ICE_SHEETS: Region[] = [
  [0, 90, 17],
  [-41, 72, 12.5],
  [0, -90, 28],
];

const CLOUDS = [
  { x: -66, y: 14, scale: 1.1 },
  { x: 16, y: -46, scale: 1 },
  { x: 42, y: 48, scale: 1.15 },
  { x: -42, y: 66, scale: 0.85 },
  { x: -64, y: -56, scale: 0.8 },
  { x: 14, y: -4, scale: 0.6 },
  { x: 84, y: 12, scale: 0.8 },
];

type EarthProps = BodyProps & {
  /** Degrees east, at the center of the disc. */
  longitude?: number;
  /** Degrees north, at the center of the disc. */
  latitude?: number;
  hasClouds?: boolean;
};

export function Earth({ longitude = -45, latitude = 15, hasClouds = true, ...body }: EarthProps): ReactElement {
  const getPath = geoPath(
    geoOrthographic().scale(100).translate([0, 0]).rotate([-longitude, -latitude]).precision(0.1),
  );
  const landPath = LAND_FEATURES.map((land) => getPath(land)).join('');
  const getRegionsPath = (regions: Region[]): string =>
    regions.map(([east, north, radius]) => getPath(geoCircle().center([east, north]).radius(radius)())).join('');
  return (
    <Sphere {...body} color="#52D986" haloColor={PALETTE.sky}>
      <path d={getRegionsPath(FORESTS)} fill="#2FBC78" stroke="#2FBC78" strokeWidth={3} />
      <path d={getRegionsPath(DESERTS)} fill="none" stroke="#A8DE7C" strokeWidth={8} />
      <path d={getRegionsPath(DESERTS)} fill="#F5D483" />
      <path d={getRegionsPath(ICE_SHEETS)} fill="#F4FAFF" />
      {/* The ocean covers the land colors, because resvg drops a nested clip when the sphere is larger than the frame. */}
      <path d={`M-101-101H101V101H-101Z${landPath}`} fillRule="evenodd" fill="#2B86F0" />
      <path d={landPath} fill="none" stroke={PALETTE.cyan} strokeOpacity={0.2} strokeWidth={3} />
      <path
        d={getRegionsPath([
          [0, 90, 9],
          [-150, 82, 8],
          [-90, 82, 7],
          [140, 84, 6],
        ])}
        fill="#F4FAFF"
      />
      {hasClouds &&
        CLOUDS.map(({ x, y, scale }, index) => (
          <SurfacePatch key={index} x={x} y={y}>
            <Group scale={scale} isMirrored={index % 2 === 0}>
              <path
                d="M-8-8H8a2.5 2.5 0 0 1 0 5H5a1 1 0 0 0 0 2H18a2.5 2.5 0 0 1 0 5H0a1 1 0 0 0 0 2H3a2 2 0 0 1 0 4H-12a2 2 0 0 1 0-4H-9a1 1 0 0 0 0-2H-18a2.5 2.5 0 0 1 0-5H-5a1 1 0 0 0 0-2H-8a2.5 2.5 0 0 1 0-5Z"
                fill={PALETTE.white}
                fillOpacity={0.92}
              />
            </Group>
          </SurfacePatch>
        ))}
    </Sphere>
  );
}
