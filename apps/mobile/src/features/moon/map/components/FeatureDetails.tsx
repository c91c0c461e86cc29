import { ListGroup, Text, useAnnouncement } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { LessonLink } from '../../../../components/LessonLink';
import { PanelHeading } from '../../../../components/scene/PanelHeading';
import { ReadAloudButton } from '../../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../../read-aloud/useReadAloud';
import type { MoonFeature } from '../moon-features.repository';
import { KIND_APPEARANCES } from '../moon-map.constants';

export function FeatureDetails({ feature }: { feature: MoonFeature }): ReactElement {
  const readAloud = useReadAloud([feature.name, feature.story]);
  useAnnouncement(feature.name);
  return (
    <>
      <PanelHeading title={feature.name} detail={feature.detail}>
        <ReadAloudButton readAloud={readAloud} />
      </PanelHeading>
      <Text color="reading">{feature.story}</Text>
      <ListGroup>
        <LessonLink lessonId={KIND_APPEARANCES[feature.kind].lessonId} />
      </ListGroup>
    </>
  );
}
