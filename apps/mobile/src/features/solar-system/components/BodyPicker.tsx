import { Grid, useLayout } from '@orbitling/ui';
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
  const { isLandscape, isCompact } = useLayout();
  const readAloud = useReadAloud([messages.title, messages.hint], { isRequestOnly: visitedIds.length > 0 });
  const tiles = BODIES.map(({ id, name, imageAsset }) => (
    <ObjectTile
      key={id}
      name={name}
      imageAsset={imageAsset}
      isVisited={visitedIds.includes(id)}
      onPress={() => onSelectBody(id)}
    />
  ));
  return (
    <>
      {!isCompact && (
        <PanelHeading
          title={messages.title}
          detail={messages.progress(visitedIds.length, BODIES.length)}
          readAloud={readAloud}
        />
      )}
      {controls}
      {isLandscape ? (
        <>
          <Grid columnCount={3} gap="x2">
            {tiles}
          </Grid>
          <FlushListGroup>
            <LessonLink lessonId="solar-system-tour" />
          </FlushListGroup>
        </>
      ) : (
        <TileStrip>{tiles}</TileStrip>
      )}
    </>
  );
}
