import type { ReactElement, ReactNode } from 'react';
import { SKIN_COLORS } from '../../parts/characters/Head';
import { Person } from '../../parts/characters/Person';
import { HANA, LUCAS } from '../../parts/characters/person-presets';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { Clip } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Space, Sparkle } from '../../parts/core/sky';
import { DAY_SKY_COLORS, DaytimeSun } from '../../parts/scenery/daylight';
import { ShadedShape } from '../../parts/scenery/ShadedShape';

const WINDOW_PATH = 'M-66 56V-10a66 66 0 0 1 132 0V56Z';

function ArchedWindow({
  frameColor,
  children,
  ...transform
}: TransformProps & { frameColor: string; children: ReactNode }): ReactElement {
  return (
    <Group {...transform}>
      <Clip shape={<path d={WINDOW_PATH} />}>{children}</Clip>
      <path d={`${WINDOW_PATH}M-74 57H74`} fill="none" stroke={frameColor} strokeWidth={7} />
    </Group>
  );
}

function BreakfastRoom(): ReactElement {
  return (
    <g>
      <Sky colors={['#FF9F5A', '#FFD98A', '#FFC470']} width={200} />
      <ArchedWindow x={100} y={190} frameColor={PALETTE.white}>
        <Group x={-70} y={-80}>
          <Sky colors={DAY_SKY_COLORS} width={140} height={140} />
        </Group>
        <DaytimeSun x={-28} y={-10} scale={0.6} />
        <path d="M-70 56Q-44 8-16 44 6 44 16 0 34-36 50 4L70 56Z" fill="#2FB47C" />
      </ArchedWindow>
      <Person {...LUCAS} x={84} y={404} scale={1.6} pose="wave" />
      <rect y={352} width={200} height={88} fill="#2FB496" />
      <path
        d="M20 354V440M60 354V440M100 354V440M140 354V440M180 354V440M0 380H196M0 416H196"
        fill="none"
        stroke="#FFFFFF30"
        strokeWidth={8}
      />
      <rect y={346} width={200} height={10} fill={PALETTE.cream} />
      <path d="M70 327h.1M84 324h.1M98 327h.1" fill="none" stroke="#F0B04A" strokeWidth={16} />
      <ShadedShape path="M54 328H114Q112 348 96 348H72Q56 348 54 328Z" color={PALETTE.white} />
      <path d="M160 324 166 300h9" fill="none" stroke={PALETTE.coral} strokeWidth={3} />
      <ShadedShape path="M146 312H172L169 348H149Z" color={PALETTE.orange} />
    </g>
  );
}

function SleepingHead(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <circle cy={-2} r={33} fill={HANA.hairColor} />
      <ellipse cy={5} rx={27} ry={25} fill={SKIN_COLORS.light} />
      <path d="M-29-2Q-26-30 0-30T29-2Q6-4-2-14-12-2-29-2Z" fill={HANA.hairColor} />
      <path d="M-16 7q5 5 10 0M6 7q5 5 10 0M-3 19q3 2 6 0" fill="none" stroke="#43305C" strokeWidth={2} />
      <path d="M-19 15h3M16 15h3" fill="none" stroke="#FF9C9C" strokeWidth={6} />
    </Group>
  );
}

function Bedroom(): ReactElement {
  return (
    <g>
      <Sky colors={['#241A78', '#4A38B0']} width={200} />
      <ArchedWindow x={100} y={190} frameColor={PALETTE.violet}>
        <Group x={-70} y={-80}>
          <Space seed={23} width={140} height={140} starCount={34} tone="blue" />
        </Group>
        <path d="M30-52a17 17 0 1 0 16 24A15 15 0 0 1 30-52Z" fill={PALETTE.cream} />
        <path d="M-70 56Q-30 34-16 4H4Q20 34 62 56Z" fill="#5560C4" />
        <path d="M-16 4H4L15 21 3 17-5 24-13 17-26 21Z" fill={PALETTE.lightMetal} />
      </ArchedWindow>
      <rect x={22} y={266} width={156} height={150} rx={34} fill="#7A54C8" />
      <rect x={44} y={286} width={112} height={58} rx={22} fill={PALETTE.lightMetal} />
      <SleepingHead x={100} y={312} rotation={-10} />
      <ShadedShape path="M12 440V372Q14 340 100 340T188 372V440Z" color="#F272B8" depth={10}>
        <path d="M10 366Q100 326 190 366" fill="none" stroke="#FFD0EA" strokeWidth={18} />
        <Sparkle x={42} y={392} radius={8} />
        <Sparkle x={104} y={378} radius={7} />
        <Sparkle x={158} y={394} radius={8} />
      </ShadedShape>
    </g>
  );
}

export function BreakfastAndBedtime(): ReactElement {
  return (
    <SceneFrame>
      <BreakfastRoom />
      <Group x={200}>
        <Bedroom />
      </Group>
      <path d="M200 0V440" fill="none" stroke={PALETTE.cream} strokeWidth={4} />
    </SceneFrame>
  );
}
