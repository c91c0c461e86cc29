import { Button, ListRow, Row, SectionTitle, Stack, Text, useAnnouncement, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { Illustration } from '../../../components/Illustration';
import { LessonLink } from '../../../components/LessonLink';
import { PanelColumns } from '../../../components/scene/PanelColumns';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { PROBES } from '../probes.repository';
import { probeMapMessages as messages } from './probe-map.messages';
import type { Journey } from './probe-map.types';
import { ProbeReadings } from './ProbeReadings';
import type { ProbeMap } from './useProbeMap';

type ProbeDetailsProps = Pick<ProbeMap, 'onSelectProbe' | 'onSelectStop'> & { journey: Journey };

export function ProbeDetails({ journey, onSelectProbe, onSelectStop }: ProbeDetailsProps): ReactElement {
  const { probe, stops } = journey;
  const { isCompact } = useLayout();
  const readAloud = useReadAloud([probe.name, probe.tagline, probe.story]);
  const nextProbe = PROBES[(PROBES.indexOf(probe) + 1) % PROBES.length] ?? null;
  useAnnouncement(probe.name);

  const summary = (
    <>
      <Row>
        {!isCompact && <Illustration asset={probe.imageAsset} size={68} />}
        <Stack isFlexible>
          <PanelHeading title={probe.name} detail={probe.tagline} readAloud={readAloud} />
        </Stack>
      </Row>
      <ProbeReadings probeId={probe.id} />
      <Text color="reading">{probe.story}</Text>
    </>
  );

  return (
    <PanelColumns leading={summary}>
      <SectionTitle>{messages.journey}</SectionTitle>
      <FlushListGroup>
        {stops.map(({ index, title, detail, imageAsset }) => (
          <ListRow
            key={title}
            leading={<Illustration asset={imageAsset} size={48} />}
            title={title}
            detail={detail}
            onPress={() => onSelectStop(index)}
          />
        ))}
        <LessonLink lessonId={probe.lessonId} />
      </FlushListGroup>
      <Text variant="caption" color="muted">
        {messages.note}
      </Text>
      <Button variant="secondary" label={messages.nextProbe} onPress={() => onSelectProbe(nextProbe)} />
    </PanelColumns>
  );
}
