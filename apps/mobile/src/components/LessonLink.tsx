import { getLessonSummary } from '@orbitling/content';
import { ListRow, radii } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../platform/useAppNavigation';
import { commonMessages } from './common.messages';
import { Illustration } from './Illustration';

export function RowThumbnail({ asset }: { asset: string }): ReactElement {
  return <Illustration asset={asset} size={48} fit="cover" style={styles.thumbnail} />;
}

/** A row of a `ListGroup` that opens a lesson. */
export function LessonLink({ lessonId }: { lessonId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { title, coverAsset } = getLessonSummary(lessonId);
  return (
    <ListRow
      leading={<RowThumbnail asset={coverAsset} />}
      title={title}
      detail={commonMessages.readLesson}
      onPress={() => navigation.navigate('Lesson', { lessonId })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.medium },
});
