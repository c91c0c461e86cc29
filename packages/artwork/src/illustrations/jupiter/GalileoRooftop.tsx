import type { ReactElement } from 'react';
import { Jupiter } from '../../parts/bodies/Jupiter';
import { Person } from '../../parts/characters/Person';
import { SceneFrame } from '../../parts/core/frames';
import { Group } from '../../parts/core/Group';
import { Glow } from '../../parts/core/paint';
import { PALETTE } from '../../parts/core/palette';
import { Sky, Starfield } from '../../parts/core/sky';
import { Inset } from '../../parts/diagram/Inset';
import { WoodenTelescope } from '../../parts/everyday/WoodenTelescope';
import { House } from '../../parts/scenery/buildings';

const MOON_OFFSETS = [-58, -36, 38, 56];

function Town(): ReactElement {
  return (
    <g>
      <path
        d="M0 440V330H40V310H90V340H232V318H246C246 270 310 270 310 318H324V340H340V270L354 244 368 270V330H400V440ZM274 286V268H282V286Z"
        fill="#5A3A94"
      />
      {[30, 200, 290, 374].map((x, index) => (
        <House key={x} x={x} y={398 + (index % 2) * 8} scale={0.8} color="#8C68B8" roofColor="#B4527A" isLit />
      ))}
    </g>
  );
}

export function GalileoRooftop(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#11134A', '#35288A', '#C9679E']} />
      <Starfield seed={506} height={290} />
      <Town />
      <rect y={396} width={400} height={44} fill="#3B2470" />
      <rect y={390} width={400} height={10} fill="#A47BC4" />
      <Inset x={314} y={184} radius={72}>
        <Group rotation={-10}>
          <Jupiter radius={22} />
          {MOON_OFFSETS.map((x) => (
            <g key={x}>
              <Glow x={x} radius={10} color={PALETTE.cream} />
              <circle cx={x} r={3.2} fill={PALETTE.white} />
            </g>
          ))}
        </Group>
      </Inset>
      <WoodenTelescope x={146} y={424} scale={1.3} tubeWidth={10} />
      <Person
        x={62}
        y={428}
        scale={1.2}
        age="adult"
        pose="hold"
        outfit="robe"
        clothingColor="#B03A5B"
        skinTone="light"
        hairColor="#A8643C"
        hasBeard
        expression="wonder"
      />
    </SceneFrame>
  );
}
