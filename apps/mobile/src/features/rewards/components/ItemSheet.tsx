import { Sheet, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '../../../components/common.messages';
import { Illustration } from '../../../components/Illustration';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { getCardNumber, type CollectionItem } from '../collection.rules';
import { cardMessages, rewardMessages } from '../rewards.messages';
import { AchievementProgress } from './AchievementProgress';
import { CardSilhouette } from './CardSilhouette';
import { EarnedLabel } from './EarnedLabel';
import { RarityStars } from './RarityStars';

type DetailSheetProps = { title: string; description: string; onClose: () => void; children: ReactNode };

function DetailSheet({ title, description, onClose, children }: DetailSheetProps): ReactElement {
  const readAloud = useReadAloud([title, description]);
  return (
    <Sheet
      title={title}
      closeLabel={commonMessages.close}
      onClose={onClose}
      headerAction={<ReadAloudButton readAloud={readAloud} />}
    >
      <Stack gap="x2" align="center">
        {children}
      </Stack>
      <Text variant="reading" color="reading" align="center">
        {description}
      </Text>
    </Sheet>
  );
}

/** Tells how an achievement or a missing card is earned. */
export function ItemSheet({ item, onClose }: { item: CollectionItem; onClose: () => void }): ReactElement {
  const { isStacked } = useLayout();
  if (item.kind === 'card') {
    return (
      <DetailSheet
        title={cardMessages.missing(getCardNumber(item.card))}
        description={cardMessages.hint}
        onClose={onClose}
      >
        <View style={{ width: isStacked ? 80 : 140 }}>
          <CardSilhouette card={item.card} />
        </View>
        <RarityStars rarity={item.card.rarity} size={20} />
      </DetailSheet>
    );
  }
  const { title, description, imageAsset } = item.achievement;
  return (
    <DetailSheet title={title} description={description} onClose={onClose}>
      <Illustration asset={imageAsset} size={isStacked ? 96 : 170} />
      {item.earnedAt === null ? (
        <AchievementProgress item={item} />
      ) : (
        <EarnedLabel text={rewardMessages.earnedOn(item.earnedAt)} />
      )}
    </DetailSheet>
  );
}
