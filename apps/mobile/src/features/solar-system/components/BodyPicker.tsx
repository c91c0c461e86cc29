import { useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { LessonLink } from '../../../components/LessonLink';
import { ObjectTile } from '../../../components/scene/ObjectTile';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { TileStrip } from '../../../components/scene/TileStrip';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { BODIES } from '../bodies.constants';
import { solarSystemMessages as messages } from '../solar-system.messages';
import type { BodyId } from '../solar-system.types';

type BodyPickerProps = { visitedIds: readonly string[]; controls: ReactNode; onSelectBody: (bodyId: BodyId) => void };

/** The panel's content while no body is selected. */
export function BodyPicker({ visitedIds, controls, onSelectBody }: BodyPickerProps): ReactElement {
  const { isLandscape, isCompact, isStacked } = useLayout();
  const readAloud = useReadAloud([messages.title, messages.hint], { isRequestOnly: visitedIds.length > 0 });
  // A small phone leaves the heading's room to the map. With large text its panel scrolls and expands instead.
  const hasHeading = !isCompact || isStacked;
  return (
    <>
      {hasHeading && (
        <PanelHeading
          title={messages.title}
          detail={messages.progress(visitedIds.length, BODIES.length)}
          readAloud={readAloud}
        />
      )}
      {!isStacked && controls}
      <TileStrip columnCount={7}>
        {BODIES.map(({ id, name, imageAsset }) => (
          <ObjectTile
            key={id}
            name={name}
            imageAsset={imageAsset}
            isVisited={visitedIds.includes(id)}
            onPress={() => onSelectBody(id)}
          />
        ))}
      </TileStrip>
      {isStacked && controls}
      {isLandscape && (
        <FlushListGroup>
          <LessonLink lessonId="solar-system-tour" />
        </FlushListGroup>
      )}
    </>
  );
}
