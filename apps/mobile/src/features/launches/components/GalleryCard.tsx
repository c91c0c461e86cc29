import { Card, Row, spacing, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { galleryMessages as messages } from '../launches.messages';
import { getRocket, ROCKETS } from '../rockets.rules';

const FEATURED_ROCKETS = ['saturn-v', 'starship', 'falcon-heavy', 'space-shuttle'].map(getRocket);
const MAX_HEIGHT_METERS = Math.max(...FEATURED_ROCKETS.map(({ heightMeters }) => heightMeters));

/** The link to the rocket gallery, with four of its rockets at one scale. */
export function GalleryCard({ onPress }: { onPress: () => void }): ReactElement {
  const picture = (
    <Stack style={styles.picture}>
      <Illustration asset="launch-scenes/gallery-sky" fit="cover" style={StyleSheet.absoluteFill} />
      <Row gap="x0_5" align="flex-end" isFlexible style={styles.rockets}>
        {FEATURED_ROCKETS.map(({ id, imageAsset, heightMeters }) => (
          <Illustration
            key={id}
            asset={imageAsset}
            style={{ flex: 1, height: `${(100 * heightMeters) / MAX_HEIGHT_METERS}%` }}
          />
        ))}
      </Row>
    </Stack>
  );
  return (
    <Card media={picture} onPress={onPress}>
      <Stack gap="x0_5">
        <Text variant="title">{messages.title}</Text>
        <Text variant="caption" color="muted">
          {messages.invitation(ROCKETS.length)}
        </Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 1.6 },
  rockets: { marginTop: spacing.x4 },
});
