import type { StarCard } from '@orbitling/content';
import { colors, Row } from '@orbitling/ui';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactElement } from 'react';
import { RARITY_STAR_COUNTS } from '../rewards.constants';
import { cardMessages as messages } from '../rewards.messages';

export function RarityStars({ rarity, size }: { rarity: StarCard['rarity']; size: number }): ReactElement {
  return (
    <Row accessible role="img" aria-label={messages.rarities[rarity]} gap="x0_5" justify="center">
      {Array.from({ length: RARITY_STAR_COUNTS[rarity] }, (_, index) => (
        <StarIcon key={index} size={size} weight="fill" color={colors.foreground.primary} />
      ))}
    </Row>
  );
}
