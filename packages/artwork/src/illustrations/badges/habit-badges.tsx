import type { ReactElement } from 'react';
import { Earth } from '../../parts/bodies/Earth';
import { Moon } from '../../parts/bodies/Moon';
import { Sun } from '../../parts/bodies/Sun';
import { createRange, getPolarPoint } from '../../parts/core/geometry';
import { PALETTE } from '../../parts/core/palette';
import { Camera, CheckDisc } from '../../parts/scenery/symbols';
import { Badge } from './parts/Badge';
import { Bolt, Calendar, Crown, Flame } from './parts/emblems';

export function Ignition(): ReactElement {
  return (
    <Badge theme="habit" tier="bronze">
      <Flame scale={0.88} />
    </Badge>
  );
}

export function WeekInOrbit(): ReactElement {
  return (
    <Badge theme="habit" tier="silver">
      <circle r={47} fill="none" stroke={PALETTE.pink} strokeWidth={2.5} />
      {createRange(7).map((index) => (
        <CheckDisc key={index} {...getPolarPoint(47, (index * 360) / 7 - 90)} scale={0.21} />
      ))}
      <Flame scale={0.62} />
    </Badge>
  );
}

export function MoonMonth(): ReactElement {
  return (
    <Badge theme="habit" tier="gold">
      <Moon x={-6} y={-5} radius={41} />
      <Flame x={26} y={22} scale={0.54} />
    </Badge>
  );
}

export function BlueFlame(): ReactElement {
  return (
    <Badge theme="habit" tier="gold">
      <Flame color={PALETTE.sky} coreColor={PALETTE.cyan} scale={1.05} y={2} />
    </Badge>
  );
}

export function AroundTheSun(): ReactElement {
  return (
    <Badge theme="habit" tier="cosmic">
      <circle r={47} fill="none" stroke={PALETTE.white} strokeWidth={3} strokeDasharray="1 7" />
      <Sun radius={29} />
      <Earth x={35} y={-30} radius={16} hasClouds={false} lightAngle={140} />
    </Badge>
  );
}

export function DailyDebut(): ReactElement {
  return (
    <Badge theme="habit" tier="bronze">
      <Calendar>
        <CheckDisc scale={0.46} />
      </Calendar>
    </Badge>
  );
}

export function ChallengeChaser(): ReactElement {
  return (
    <Badge theme="habit" tier="silver">
      <Calendar color={PALETTE.sky} rotation={-7}>
        <Bolt scale={0.48} color={PALETTE.orange} />
      </Calendar>
    </Badge>
  );
}

export function ChallengeChampion(): ReactElement {
  return (
    <Badge theme="habit" tier="gold">
      <Calendar color={PALETTE.violet} rotation={7}>
        <circle r={26} fill={PALETTE.purple} />
        <Crown scale={0.4} y={-1} />
      </Calendar>
    </Badge>
  );
}

export function PicturePerfect(): ReactElement {
  return (
    <Badge theme="habit" tier="silver">
      <Camera color={PALETTE.sky} scale={0.92} rotation={-6} />
    </Badge>
  );
}
