import { Callout, colors, ListRow, Sheet, StatRow, Text } from '@orbitling/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../components/common.messages';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { LessonLink, RowThumbnail } from '../../../components/LessonLink';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { formatTemperature } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import { formatJumpHeight, surfaceWalkMessages as messages } from '../surface-walk.messages';
import type { SurfaceObject, World } from '../surface-walk.types';
import { useWalkProgress } from '../useWalkProgress';

type GuideSheetProps = {
  world: World;
  target: SurfaceObject | undefined;
  onSelectObject: (object: SurfaceObject) => void;
  onClose: () => void;
};

/** The scene as text and a list. */
export function GuideSheet({ world, target, onSelectObject, onClose }: GuideSheetProps): ReactElement {
  const { unitSystem } = usePreferences();
  const { isFound } = useWalkProgress();
  const description = `${world.description} ${messages.gravityShare(world.gravity)}`;
  const readAloud = useReadAloud([world.name, description]);
  const stats = [
    { value: formatJumpHeight(world.gravity, unitSystem), label: messages.jumpHeight },
    { value: messages.jumpSeconds(world.gravity), label: messages.jumpTime },
    { value: formatTemperature(world.temperatureCelsius, unitSystem), label: messages.temperature },
  ];

  function getStatus(object: SurfaceObject): string {
    if (isFound(object)) return messages.found;
    return object.id === target?.id ? messages.isTarget : messages.setTarget;
  }

  return (
    <Sheet
      title={world.name}
      closeLabel={commonMessages.close}
      onClose={onClose}
      headerAction={<ReadAloudButton readAloud={readAloud} />}
    >
      <Text color="reading">{description}</Text>
      <StatRow stats={stats} />
      <Text variant="heading" role="heading">
        {messages.thingsToFind}
      </Text>
      <FlushListGroup>
        {world.objects.map((object) => (
          <ListRow
            key={object.id}
            leading={<RowThumbnail asset={object.imageAsset} />}
            title={object.name}
            detail={getStatus(object)}
            trailing={isFound(object) && <CheckCircleIcon size={26} weight="fill" color={colors.foreground.success} />}
            onPress={() => onSelectObject(object)}
          />
        ))}
        <LessonLink lessonId={world.lessonId} />
      </FlushListGroup>
      <Callout title={messages.controlsTitle} text={messages.controls} />
      <Text variant="caption" color="muted">
        {messages.illustrationNote}
      </Text>
    </Sheet>
  );
}
