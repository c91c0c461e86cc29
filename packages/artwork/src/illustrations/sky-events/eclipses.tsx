import type { ReactElement, ReactNode } from 'react';
import { Moon } from '../../parts/bodies/Moon';
import { Frame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Group } from '../../parts/core/Group';
import { Clip, Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Sparkle, Starfield } from '../../parts/core/sky';
import { House } from '../../parts/scenery/buildings';
import { Pine } from '../../parts/scenery/plants';
import { Hills, Mountains } from '../../parts/scenery/terrain';

const SIZE = { width: 400, height: 200 };
const DISC_RADIUS = 58;
const NIGHT_COLORS = ['#10124A', '#2B2585', '#5A3FB0'];
const DIMMED_DAY_COLORS = ['#2747B0', '#6F6BD0', '#FFB27A'];
const SILHOUETTE_COLOR = '#1B1656';

type EclipseSceneProps = { isNight?: boolean; children: ReactNode };

function EclipseScene({ isNight, children }: EclipseSceneProps): ReactElement {
  return (
    <Frame {...SIZE}>
      <Sky {...SIZE} colors={isNight ? NIGHT_COLORS : DIMMED_DAY_COLORS} />
      {isNight && <Starfield {...SIZE} seed={41} starCount={70} />}
      <Group x={200} y={88}>
        {children}
      </Group>
      <Mountains y={192} height={40} depth={8} peakCount={6} color="#3A3596" />
      <Hills y={197} height={14} depth={3} color="#1E2468" />
      <Pine x={22} y={200} scale={0.7} color="#174A6B" />
      <Pine x={52} y={202} scale={0.5} color="#174A6B" />
      <House x={352} y={200} scale={0.45} color="#6F69C4" roofColor="#2A2678" isLit />
    </Frame>
  );
}

/** `children` is Earth's shadow, clipped to the Moon. */
function LunarEclipse({ glowColor, children }: { glowColor: string; children: ReactNode }): ReactElement {
  return (
    <EclipseScene isNight>
      <Glow radius={130} color={glowColor} opacity={0.4} />
      <Moon radius={DISC_RADIUS} shading="none" />
      <Clip shape={<circle r={DISC_RADIUS + 0.4} />}>{children}</Clip>
    </EclipseScene>
  );
}

/** `children` is the Moon, clipped to the Sun. */
function SolarEclipse({ children }: { children: ReactNode }): ReactElement {
  return (
    <EclipseScene>
      <Glow radius={150} color="#FFD27A" />
      <Gradient colors={['#FFF6C9', '#FFE27A', '#FFB938']} direction="radial">
        <circle r={DISC_RADIUS} />
      </Gradient>
      <Clip shape={<circle r={DISC_RADIUS + 0.4} />}>{children}</Clip>
    </EclipseScene>
  );
}

export function PenumbralMoon(): ReactElement {
  return (
    <LunarEclipse glowColor={PALETTE.white}>
      <Glow x={-42} y={-50} radius={125} color={PALETTE.deepShadow} opacity={0.85} />
    </LunarEclipse>
  );
}

export function PartialMoon(): ReactElement {
  return (
    <LunarEclipse glowColor={PALETTE.white}>
      <circle cx={-100} cy={-112} r={148} fill={PALETTE.shadow} opacity={0.3} />
      <circle cx={-100} cy={-112} r={140} fill="#3D1745" opacity={0.85} />
    </LunarEclipse>
  );
}

export function TotalMoon(): ReactElement {
  return (
    <LunarEclipse glowColor={PALETTE.coral}>
      <Gradient colors={['#5E1330E6', '#C4402ACC', '#FF9347B3']} direction="diagonal">
        <circle r={DISC_RADIUS + 1} />
      </Gradient>
    </LunarEclipse>
  );
}

export function PartialSun(): ReactElement {
  return (
    <SolarEclipse>
      <circle cx={36} cy={-24} r={DISC_RADIUS} fill="#4A4AA8" />
    </SolarEclipse>
  );
}

export function AnnularSun(): ReactElement {
  return (
    <SolarEclipse>
      <circle r={DISC_RADIUS - 6} fill={SILHOUETTE_COLOR} />
    </SolarEclipse>
  );
}

export function TotalSun(): ReactElement {
  return (
    <EclipseScene isNight>
      <Glow radius={140} color="#DCD6FF" opacity={1} />
      {createRange(18).map((index) => (
        <Group key={index} rotation={index * 20}>
          <path d={`M50-18Q66-4 ${82 + (index % 3) * 12} 0Q66 4 50 18Z`} fill={PALETTE.white} opacity={0.35} />
        </Group>
      ))}
      <circle r={DISC_RADIUS + 3} fill={PALETTE.white} />
      <circle r={DISC_RADIUS} fill={SILHOUETTE_COLOR} />
      <Sparkle x={43} y={-42} radius={18} />
    </EclipseScene>
  );
}
