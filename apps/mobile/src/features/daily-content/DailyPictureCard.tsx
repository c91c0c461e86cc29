import { Card, colors, Row, Stack, Text, useLayout } from '@orbitling/ui';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import type { ReactElement } from 'react';
import { Illustration } from '../../components/Illustration';
import { useAppNavigation } from '../../platform/useAppNavigation';
import { useToday } from '../../platform/useNow';
import { pictureMessages as messages } from './daily-content.messages';
import { findDailyEntry } from './daily-entry.rules';

export function DailyPictureCard({ aspectRatio }: { aspectRatio: number }): ReactElement {
  const navigation = useAppNavigation();
  const { isStacked } = useLayout();
  const { pictureAsset, pictureTitle } = findDailyEntry(useToday());
  return (
    <Card
      media={<Illustration asset={pictureAsset} aspectRatio={aspectRatio} />}
      onPress={() => navigation.navigate('DailyPicture')}
    >
      <Row>
        <Stack gap="x0_5" isFlexible>
          <Text variant="captionStrong" color="primary">
            {messages.title}
          </Text>
          <Text variant="heading">{pictureTitle}</Text>
        </Stack>
        {!isStacked && <MagnifyingGlassPlusIcon size={24} weight="bold" color={colors.foreground.muted} />}
      </Row>
    </Card>
  );
}
