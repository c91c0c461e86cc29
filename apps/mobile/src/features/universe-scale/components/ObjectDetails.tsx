import { Stack, Text, useAnnouncement } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { LessonLink } from '../../../components/LessonLink';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { usePreferences } from '../../settings/usePreferences';
import { compareSize, describeSize } from '../size-text.rules';
import type { ScaleObject } from '../universe-scale.types';

export function ObjectDetails({ object }: { object: ScaleObject }): ReactElement {
  const size = describeSize(object, usePreferences().unitSystem);
  const comparison = compareSize(object);
  const spokenParts = [object.name, size, comparison, object.fact];
  const readAloud = useReadAloud(spokenParts);
  useAnnouncement(spokenParts.join('. '));
  return (
    <>
      <PanelHeading title={object.name} detail={size} readAloud={readAloud} />
      <Stack gap="x1">
        <Text variant="bodyStrong" color="primary">
          {comparison}
        </Text>
        <Text color="reading">{object.fact}</Text>
        {object.lessonId !== undefined && (
          <FlushListGroup>
            <LessonLink lessonId={object.lessonId} />
          </FlushListGroup>
        )}
      </Stack>
    </>
  );
}
