import type { ReactElement, ReactNode } from 'react';
import { Crater, CraterField, Mottling, RayCrater, SurfacePatch } from '../../parts/bodies/surface';
import { ObjectTile } from '../../parts/core/ObjectTile';
import { Sphere } from '../../parts/core/Sphere';

const CRATER_COLORS = { rim: '#FFFFFF47', wall: '#2A167059', floor: '#FFFFFF2E' };

type IcyMoonProps = { color: string; seed: number; craterCount: number; children: ReactNode };

function IcyMoon({ color, seed, craterCount, children }: IcyMoonProps): ReactElement {
  return (
    <ObjectTile>
      <Sphere radius={80} color={color}>
        <Mottling seed={seed} count={14} maxRadius={26} color="#4A3E7A" opacity={0.14} />
        <CraterField seed={seed + 1} count={craterCount} maxRadius={10} colors={CRATER_COLORS} />
        {children}
      </Sphere>
    </ObjectTile>
  );
}

function Canyons({ path }: { path: string }): ReactElement {
  return (
    <g fill="none">
      <path d={path} stroke="#FFFFFF" strokeOpacity={0.65} strokeWidth={5} transform="translate(2 3)" />
      <path d={path} stroke="#736C9E" strokeWidth={5} />
    </g>
  );
}

export function Miranda(): ReactElement {
  return (
    <IcyMoon color="#C9CCE3" seed={21} craterCount={16}>
      <Canyons path="M-22-22L4 26 40-6M-8-30L8 2 28-16M-92-30Q-50 0-72 56M-80-48Q-28-2-56 70M92 6Q56 26 50 80" />
    </IcyMoon>
  );
}

export function Ariel(): ReactElement {
  return (
    <IcyMoon color="#E2E0EE" seed={24} craterCount={14}>
      <Canyons path="M-90 22L-44 32-8 18 36 36 88 20M-58 64L-14 52 30 68M-8 18L12-14 62-28" />
    </IcyMoon>
  );
}

export function Umbriel(): ReactElement {
  return (
    <IcyMoon color="#77738F" seed={27} craterCount={40}>
      <SurfacePatch x={6} y={-62}>
        <circle r={15} fill="none" stroke="#F4FAFF" strokeWidth={8} />
      </SurfacePatch>
    </IcyMoon>
  );
}

export function Titania(): ReactElement {
  return (
    <IcyMoon color="#CDBDBE" seed={30} craterCount={28}>
      <Canyons path="M-8-14L22 6 34 40 62 62M22 6L70 2" />
      <RayCrater x={-42} y={-30} radius={5} rayLength={26} />
    </IcyMoon>
  );
}

export function Oberon(): ReactElement {
  return (
    <IcyMoon color="#B0939A" seed={33} craterCount={42}>
      <RayCrater x={-30} y={-34} radius={6} rayLength={30} />
      <Crater x={18} y={16} radius={19} colors={{ rim: '#EBDDE0', wall: '#5A4563', floor: '#735C76' }} />
    </IcyMoon>
  );
}
