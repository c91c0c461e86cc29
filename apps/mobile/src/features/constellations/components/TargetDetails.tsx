import { IconButton, Stack, StatRow, Text } from '@orbitling/ui';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { LessonLink } from '../../../components/LessonLink';
import { PanelColumns } from '../../../components/scene/PanelColumns';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { getBestMonthIndex, getStarName, STAR_NAMES } from '../catalog.rules';
import { constellationMessages as messages, formatMonth } from '../constellations.messages';
import type { SkyTarget } from '../constellations.types';

const CONSTELLATION_LESSON_IDS = ['constellations', 'life-of-a-star'];

type TargetDetailsProps = { target: SkyTarget; position: string; onClose: () => void };

export function TargetDetails({ target, position, onClose }: TargetDetailsProps): ReactElement {
  const readAloud = useReadAloud([target.name, target.meaning, target.story, position]);
  const isBody = target.kind === 'body';
  const lessonIds = isBody ? [target.lessonId] : CONSTELLATION_LESSON_IDS;
  const starNames = isBody ? [] : target.starIndexes.flatMap((starIndex) => STAR_NAMES.get(starIndex) ?? []);
  return (
    <PanelColumns
      leading={
        <>
          <PanelHeading title={target.name} detail={target.meaning} readAloud={readAloud}>
            <IconButton icon={XIcon} label={commonMessages.close} onPress={onClose} />
          </PanelHeading>
          <Stack gap="x1">
            <Text variant="captionStrong" color="primary">
              {position}
            </Text>
            <Text color="reading">{target.story}</Text>
          </Stack>
          {starNames.length > 1 && <Text color="reading">{messages.namedStars(starNames)}</Text>}
        </>
      }
    >
      {!isBody && (
        <StatRow
          stats={[
            { value: getStarName(target.brightestStarIndex), label: messages.brightestStar },
            { value: formatMonth(getBestMonthIndex(target)), label: messages.bestMonth },
          ]}
        />
      )}
      {(isBody || target.hasFigure) && (
        <Text variant="caption" color="muted">
          {isBody ? messages.bodyNote : messages.figureNote}
        </Text>
      )}
      <FlushListGroup>
        {lessonIds.map((lessonId) => (
          <LessonLink key={lessonId} lessonId={lessonId} />
        ))}
      </FlushListGroup>
    </PanelColumns>
  );
}
