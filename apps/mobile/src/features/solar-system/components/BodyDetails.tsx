import {
  Button,
  IconButton,
  ListRow,
  Row,
  SectionTitle,
  Stack,
  StatRow,
  Text,
  useAnnouncement,
  useLayout,
} from '@orbitling/ui';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { Illustration } from '../../../components/Illustration';
import { RowThumbnail } from '../../../components/LessonLink';
import { PanelColumns } from '../../../components/scene/PanelColumns';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { formatDistance } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { getFacts, getHighlights, getMajorMoons } from '../body-facts.rules';
import { HALLEY_NEXT_PERIHELION_DAY } from '../ephemeris/ephemeris.rules';
import type { Ephemeris } from '../ephemeris/position.rules';
import { solarSystemMessages as messages } from '../solar-system.messages';
import type { Body } from '../solar-system.types';
import type { Timeline } from '../useTimeline';
import { LiveDistance } from './LiveDistance';

type BodyDetailsProps = {
  body: Body;
  ephemeris: Ephemeris;
  timeline: Timeline;
  controls: ReactNode;
  onClose: () => void;
};

export function BodyDetails({ body, ephemeris, timeline, controls, onClose }: BodyDetailsProps): ReactElement {
  const { unitSystem } = usePreferences();
  const { isCompact } = useLayout();
  const moons = getMajorMoons(body.id);
  const highlights = getHighlights(body, unitSystem);
  const facts = getFacts(body, unitSystem);
  const readAloud = useReadAloud([
    body.name,
    body.story,
    ...highlights.map(({ value, label }) => `${value} ${label}`),
    ...moons.flatMap(({ name, fact }) => [name, fact]),
  ]);
  useAnnouncement(body.name);

  return (
    <PanelColumns
      leading={
        <>
          <Row gap="x2">
            {!isCompact && <Illustration asset={body.imageAsset} size={52} />}
            <Stack isFlexible>
              <PanelHeading title={body.name} detail={body.kind} readAloud={readAloud}>
                <IconButton icon={XIcon} label={messages.showAll} onPress={onClose} />
              </PanelHeading>
            </Stack>
          </Row>
          <StatRow stats={highlights} />
          {body.id === 'halley' && (
            <Button
              variant="secondary"
              size="medium"
              label={messages.nextVisit}
              onPress={() => timeline.onStopAt(HALLEY_NEXT_PERIHELION_DAY)}
            />
          )}
          <Text color="reading">{body.story}</Text>
        </>
      }
    >
      {controls}
      {body.id !== 'asteroid-belt' && <LiveDistance bodyId={body.id} ephemeris={ephemeris} day={timeline.day} />}
      {moons.length > 0 && (
        <>
          <SectionTitle>{messages.majorMoons}</SectionTitle>
          <FlushListGroup>
            {moons.map(({ name, fact, imageAsset, diameterKm }) => (
              <ListRow
                key={name}
                leading={<RowThumbnail asset={imageAsset} />}
                title={name}
                detail={messages.moonDetail(fact, formatDistance(diameterKm, unitSystem))}
              />
            ))}
          </FlushListGroup>
          <Text variant="caption" color="muted">
            {messages.majorMoonsNote}
          </Text>
        </>
      )}
      {facts.length > 0 && (
        <>
          <SectionTitle>{messages.facts}</SectionTitle>
          <StatRow stats={facts} />
        </>
      )}
    </PanelColumns>
  );
}
