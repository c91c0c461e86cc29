import type { ReactElement } from 'react';
import { Moon } from '../../parts/bodies/Moon';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { Arrow } from '../../parts/diagram/Arrow';
import { Cloud } from '../../parts/scenery/Cloud';
import { Palm } from '../../parts/scenery/plants';
import { Sandcastle } from '../../parts/scenery/Sandcastle';
import { GoldStar } from '../../parts/scenery/symbols';
import { Sea } from '../../parts/scenery/terrain';

const SHORELINE = 'M400 306Q330 306 286 326T196 356 130 396 40 440';

export function Tides(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#1D2270', '#5B4BC4', '#F59BC0', '#FFC9A8']} />
      <Glow x={112} y={170} radius={110} color={PALETTE.white} opacity={0.4} />
      <Moon x={112} y={170} radius={48} phase={0.5} />
      <Cloud x={262} y={186} scale={0.7} color="#E9B4E4" />
      <Cloud x={30} y={244} scale={0.55} color="#F8C6DC" />
      <Sea y={256} depth={184} seed={3} color="#3565D0" />
      <path d="M92 264h40M100 273h24M106 282h12" fill="none" stroke={PALETTE.cream} strokeWidth={3} opacity={0.8} />
      <path d={SHORELINE} fill="none" stroke={PALETTE.cyan} strokeWidth={50} opacity={0.45} />
      <path d={SHORELINE} fill="none" stroke={PALETTE.white} strokeWidth={18} />
      <path d={`${SHORELINE}H400Z`} fill="#F6D3A6" />
      <path
        d="M400 330Q330 334 300 360T200 404 130 440"
        fill="none"
        stroke="#EBC07C"
        strokeWidth={3}
        strokeDasharray="2 9"
      />
      <Arrow from={{ x: 52, y: 322 }} to={{ x: 128, y: 346 }} bend={8} color={PALETTE.white} width={6} />
      <Arrow from={{ x: 18, y: 366 }} to={{ x: 82, y: 388 }} bend={8} color={PALETTE.white} width={6} />
      <Palm x={380} y={340} scale={1.35} />
      <Sandcastle x={214} y={394} />
      <Person
        x={308}
        y={408}
        scale={1.4}
        pose="cheer"
        expression="wonder"
        isMirrored
        hairStyle="ponytail"
        skinTone="brown"
        clothingColor={PALETTE.pink}
      />
      <GoldStar x={160} y={420} scale={0.2} rotation={20} color={PALETTE.coral} />
    </SceneFrame>
  );
}
