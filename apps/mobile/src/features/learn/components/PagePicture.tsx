import type { LessonPage } from '@orbitling/content';
import type { Size } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { SCENE_UNITS } from '../../../components/picture-layout.rules';
import { PictureLabel } from '../../../components/PictureLabel';
import { learnMessages as messages } from '../learn.messages';

export function PagePicture({ page, size }: { page: LessonPage; size: Size }): ReactElement {
  return (
    <View style={size}>
      <Illustration
        asset={page.imageAsset}
        description={`${messages.illustration}: ${page.imageDescription}`}
        style={size}
      />
      {page.labels?.map((label, index) => (
        <PictureLabel key={index} {...label} scale={size.width / SCENE_UNITS.width} />
      ))}
    </View>
  );
}
