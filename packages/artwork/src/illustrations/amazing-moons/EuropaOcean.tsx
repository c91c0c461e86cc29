import type { ReactElement } from 'react';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Space } from '../../parts/core/sky';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Specks } from '../../parts/scenery/Specks';
import { Hills } from '../../parts/scenery/terrain';

function SeafloorVent(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <Glow y={-40} radius={56} color={PALETTE.orange} opacity={0.6} />
      <Specks seed={7} x={-12} y={-110} width={24} height={66} count={22} maxRadius={4} color={PALETTE.cyan} />
      <ShadedShape path="M-22 14-7-42H7L22 14Z" color="#6A4A9E" />
      <ellipse cy={-42} rx={7} ry={3} fill={PALETTE.gold} />
    </Group>
  );
}

function IceShell(): ReactElement {
  return (
    <g>
      <Gradient colors={['#DDF6FF', '#6FC6F0']}>
        <path d="M0 204H400V254L372 266 340 252 300 270 262 254 220 266 180 252 140 270 100 254 60 268 28 254 0 264Z" />
      </Gradient>
      <path d="M0 176Q200 140 400 176V210Q200 222 0 210Z" fill="#FFF6E8" />
      <path
        d="M0 196Q140 164 330 170M60 210Q150 180 220 160M130 162Q220 196 330 211M250 214Q320 186 398 186M30 174 120 213"
        fill="none"
        stroke="#C9744F"
        strokeWidth={3}
      />
      <path
        d="M120 216 130 230 118 242 126 260M250 217 240 232 250 246M330 214 338 230 330 246M50 214 42 236"
        fill="none"
        stroke="#4A9FDB"
        strokeWidth={2.5}
      />
    </g>
  );
}

export function EuropaOcean(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={534} tone="midnight" />
      <Jupiter x={290} y={152} radius={62} />
      <Gradient colors={['#2FB5EA', '#1858BF', '#141C6B']}>
        <rect y={240} width={400} height={200} />
      </Gradient>
      <Specks seed={4} y={270} height={140} color={PALETTE.cyan} />
      <path
        d="M20 300q16-8 32 0t32 0M290 296q16-8 32 0t32 0M150 356q16-8 32 0t32 0"
        fill="none"
        stroke={PALETTE.cyan}
        strokeWidth={2.5}
        strokeOpacity={0.4}
      />
      <IceShell />
      <Hills y={420} height={26} peakCount={4} color="#3B2C80" />
      <SeafloorVent x={76} y={412} />
      <SeafloorVent x={330} y={418} scale={0.8} />
      <Hills y={440} height={24} seed={4} peakCount={5} color="#523A8F" />
    </SceneFrame>
  );
}
