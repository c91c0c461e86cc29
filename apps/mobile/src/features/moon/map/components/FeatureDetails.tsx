import { SectionTitle, Text, useAnnouncement } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { FlushListGroup } from '../../../../components/FlushListGroup';
import { LessonLink } from '../../../../components/LessonLink';
import { PanelColumns } from '../../../../components/scene/PanelColumns';
import { PanelHeading } from '../../../../components/scene/PanelHeading';
import { useReadAloud } from '../../../read-aloud/useReadAloud';
import { getNearbyFeatures, type MoonFeature } from '../moon-features.rules';
import { KIND_APPEARANCES } from '../moon-map.constants';
import { moonMapMessages as messages } from '../moon-map.messages';
import { FeatureList } from './FeatureList';

const NEARBY_COUNT = 3;

type FeatureDetailsProps = {
  feature: MoonFeature;
  visitedIds: readonly string[];
  onSelectFeature: (feature: MoonFeature) => void;
};

export function FeatureDetails({ feature, visitedIds, onSelectFeature }: FeatureDetailsProps): ReactElement {
  const readAloud = useReadAloud([feature.name, feature.story]);
  useAnnouncement(feature.name);
  return (
    <PanelColumns
      leading={
        <>
          <PanelHeading title={feature.name} detail={feature.detail} readAloud={readAloud} />
          <Text color="reading">{feature.story}</Text>
          <FlushListGroup>
            <LessonLink lessonId={KIND_APPEARANCES[feature.kind].lessonId} />
          </FlushListGroup>
        </>
      }
    >
      <SectionTitle>{messages.nearby}</SectionTitle>
      <FeatureList
        features={getNearbyFeatures(feature, NEARBY_COUNT)}
        visitedIds={visitedIds}
        onSelectFeature={onSelectFeature}
      />
    </PanelColumns>
  );
}
