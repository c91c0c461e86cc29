import { Button, radii, Sheet, spacing, Text, useAnnouncement, useLayout } from '@orbitling/ui';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { Illustration } from '../../../components/Illustration';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { SCENERY } from '../scene/scenery.constants';
import { surfaceWalkMessages as messages } from '../surface-walk.messages';
import type { SurfaceObject, World } from '../surface-walk.types';
import { useWalkProgress } from '../useWalkProgress';
import { FloatingLabel } from './FloatingLabel';
import { FoundStars } from './FoundStars';

type ObjectSheetProps = { world: World; object: SurfaceObject; onClose: () => void };

export function ObjectSheet({ world, object, onClose }: ObjectSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const { isCompact } = useLayout();
  const isWorldComplete = world.objects.every(useWalkProgress().isFound);
  const readAloud = useReadAloud([object.name, object.fact]);
  const { skyColors, groundColors } = SCENERY[world.id];
  useAnnouncement(messages.foundObject(object.name));

  const footer = (
    <>
      {isWorldComplete && <Button label={messages.anotherWorld} onPress={() => navigation.popTo('Worlds')} />}
      <Button label={messages.keepWalking} variant={isWorldComplete ? 'secondary' : 'primary'} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={object.name}
      closeLabel={commonMessages.close}
      onClose={onClose}
      headerAction={<ReadAloudButton readAloud={readAloud} />}
      footer={footer}
    >
      <LinearGradient colors={[skyColors.zenith, skyColors.horizon]} style={styles.picture}>
        <View style={[styles.ground, { backgroundColor: groundColors.lowland }]} />
        <Illustration asset={object.imageAsset} size={isCompact ? 130 : 210} />
        <FloatingLabel style={styles.stars}>
          <FoundStars world={world} />
        </FloatingLabel>
      </LinearGradient>
      <Text variant={isCompact ? 'body' : 'reading'} color="reading">
        {object.fact}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', borderRadius: radii.card, overflow: 'hidden' },
  ground: { position: 'absolute', bottom: 0, width: '100%', height: '28%' },
  stars: { position: 'absolute', top: spacing.x3, left: spacing.x3 },
});
