import type { ReactElement } from 'react';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { createRange } from '../../parts/core/geometry';
import { Glow, Gradient } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { JwstMirror } from '../../parts/spacecraft/Jwst';

export function GoldenMirror(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2A46C4', '#7FB8F5']} />
      {createRange(24).map((index) => (
        <rect
          key={index}
          x={(index % 6) * 66 + 6}
          y={Math.floor(index / 6) * 94 + 8}
          width={58}
          height={86}
          rx={6}
          fill={PALETTE.white}
          fillOpacity={0.1}
        />
      ))}
      <rect y={384} width={400} height={56} fill={PALETTE.metal} />
      <Glow x={244} y={244} radius={200} color={PALETTE.cream} opacity={0.5} />

      <path
        d="M176 396H312M200 396 214 330M288 396 274 330M60 340V396M38 396H82"
        stroke={PALETTE.indigo}
        strokeWidth={9}
      />
      <circle cx={244} cy={244} r={108} fill={PALETTE.navy} />
      <JwstMirror x={244} y={244} scale={2.75} />
      <circle cx={60} cy={318} r={48} fill={PALETTE.indigo} />
      <Gradient colors={[PALETTE.white, PALETTE.midMetal]} direction="diagonal">
        <circle cx={60} cy={318} r={45} />
      </Gradient>
      <circle cx={60} cy={318} r={10} fill={PALETTE.indigo} />
      {[
        { x: 140, isMirrored: false },
        { x: 362, isMirrored: true },
      ].map((engineer) => (
        <Person
          key={engineer.x}
          {...engineer}
          y={408}
          scale={0.56}
          age="adult"
          pose="point"
          outfit="lab-coat"
          hairStyle="hijab"
          skinTone={engineer.isMirrored ? 'dark' : 'tan'}
          accessoryColor={PALETTE.white}
          pantsColor={PALETTE.white}
          clothingColor={PALETTE.sky}
        />
      ))}
    </SceneFrame>
  );
}
