import type { ReactElement } from 'react';
import { TileFrame } from '../../parts/core/frames';
import { Clip } from '../../parts/core/paint';
import { Space } from '../../parts/core/sky';
import { Mountains } from '../../parts/scenery/terrain';
import { AuroraCurtain } from '../../parts/space-weather/AuroraCurtain';

function AuroraTile({ color }: { color: string }): ReactElement {
  return (
    <TileFrame>
      <Clip shape={<circle cx={100} cy={100} r={92} />}>
        <Space seed={68} tone="midnight" width={200} height={200} />
        <AuroraCurtain y={112} width={200} height={120} amplitude={11} color={color} topColor={color} />
        <Mountains y={176} width={200} height={40} depth={24} />
      </Clip>
    </TileFrame>
  );
}

export function GreenAurora(): ReactElement {
  return <AuroraTile color="#3DF58A" />;
}

export function RedAurora(): ReactElement {
  return <AuroraTile color="#FF3340" />;
}

export function PurpleAurora(): ReactElement {
  return <AuroraTile color="#A855FF" />;
}

export function OrangeAurora(): ReactElement {
  return <AuroraTile color="#FF9A1F" />;
}
