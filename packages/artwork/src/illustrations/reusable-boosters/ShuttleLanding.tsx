import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Group, type TransformProps } from '../../parts/core/Group';
import { PALETTE } from '../../parts/core/palette';
import { Sky } from '../../parts/core/sky';
import { FlagDecal } from '../../parts/rockets/FlagDecal';
import { LIVERY } from '../../parts/rockets/livery';
import { SmokeCloud } from '../../parts/rockets/SmokeCloud';
import { Vehicle } from '../../parts/rockets/Vehicle';
import { Cloud } from '../../parts/scenery/Cloud';
import { Bush } from '../../parts/scenery/plants';
import { ShadedShape } from '../../parts/scenery/ShadedShape';
import { Hills, Mountains, Rock } from '../../parts/scenery/terrain';

function OrbiterSideView(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      {[-36, 84].map((x) => (
        <Group key={x} x={x}>
          <path d="M0-22V-6" stroke={PALETTE.darkMetal} strokeWidth={4} />
          <circle cy={-6} r={4.5} fill={PALETTE.metal} stroke={PALETTE.navy} strokeWidth={5} />
        </Group>
      ))}
      <path d="M-98-54-116-60V-44L-98-47ZM-98-38-116-42V-26L-98-30Z" fill={LIVERY.nozzle} />
      <ShadedShape path="M-94-60-116-122H-100L-54-60Z" color={LIVERY.white}>
        <path d="M-100-122-54-60" stroke={LIVERY.carbon} strokeWidth={5} />
      </ShadedShape>
      <ShadedShape path="M-100-20V-62H66Q80-62 90-49 122-40 122-30 120-20 84-20Z" color={LIVERY.white}>
        <path d="M-100-27H80Q102-28 108-46H124V-18H-100Z" fill={LIVERY.carbon} />
        <path d="M-56-45H54V-62M-28-45V-62M0-45V-62M28-45V-62" fill="none" stroke={PALETTE.metal} strokeWidth={1.5} />
        <path d="M66-56H82L88-49H66Z" fill={PALETTE.navy} />
      </ShadedShape>
      <ShadedShape path="M-102-52V-69H-80Q-62-66-58-52Z" color={PALETTE.lightMetal} depth={2} />
      <path d="M50-30-84-34-98-12H-66L-20-23Z" fill={PALETTE.metal} />
      <path d="M50-29-20-22-66-11H-98" fill="none" stroke={LIVERY.carbon} strokeWidth={3} />
      <Vehicle>
        <FlagDecal flag="usa" x={-10} y={38} width={14} />
      </Vehicle>
    </Group>
  );
}
/** The lines meet at the origin. */
function DragChute(transform: TransformProps): ReactElement {
  return (
    <Group {...transform}>
      <path d="M-62-42 0 0-62 42M-58-15 0 0-58 15" fill="none" stroke={PALETTE.white} strokeWidth={1.4} />
      <ShadedShape path="M-62-44C-122-44-122 44-62 44Q-52 0-62-44Z" color={LIVERY.red}>
        <path d="M-110 0-54-30V-12ZM-110 0-54 30V12Z" fill={PALETTE.white} />
      </ShadedShape>
    </Group>
  );
}

export function ShuttleLanding(): ReactElement {
  return (
    <SceneFrame>
      <Sky colors={['#2F6FE0', '#6FBDF5', '#FFE3C0', '#FFE3C0']} />
      <Cloud x={300} y={172} scale={0.9} />
      <Cloud x={70} y={150} scale={0.5} />
      <Mountains y={300} height={84} color="#B583C4" hasSnow={false} seed={6} />
      <Hills y={304} height={8} color="#F5C388" />
      <path d="M0 322H400V392H0Z" fill="#6A6AB0" />
      <path d="M0 326H400M0 388H400" stroke={PALETTE.cream} strokeWidth={2.5} />
      <path d="M0 364H400" stroke={PALETTE.white} strokeWidth={4} strokeDasharray="36 30" />
      <ellipse cx={254} cy={350} rx={124} ry={6} fill={PALETTE.shadow} fillOpacity={0.3} />
      <SmokeCloud x={176} y={350} scale={0.26} />
      <DragChute x={134} y={272} rotation={8} scale={1.15} />
      <OrbiterSideView x={248} y={348} scale={1.1} />
      <Bush x={44} y={432} color="#7FAE7A" />
      <Rock x={320} y={426} color="#C4806A" />
      <Bush x={372} y={420} scale={0.55} color="#7FAE7A" />
    </SceneFrame>
  );
}
