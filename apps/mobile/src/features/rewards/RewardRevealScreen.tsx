import { getAchievement, getRankTitle, getStarCard } from '@orbitling/content';
import { Screen, StateView, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { commonMessages } from '../../components/common.messages';
import { Illustration } from '../../components/Illustration';
import { Mascot } from '../../components/Mascot';
import { RankBadge } from '../../components/RankBadge';
import type { ScreenProps } from '../../platform/navigation.types';
import { BadgeReveal } from './components/BadgeReveal';
import { CardReveal } from './components/CardReveal';
import { cardMessages, revealMessages as messages, rankMessages } from './rewards.messages';
import { useRewardReveal } from './useRewardReveal';

export function RewardRevealScreen({ navigation }: ScreenProps<'RewardReveal'>): ReactElement {
  const model = useRewardReveal();
  const badgeSize = useLayout().isCompact ? 170 : 240;
  const { reward, rewardNumber } = model;

  switch (reward?.kind) {
    case 'card':
      return (
        <CardReveal
          key={rewardNumber}
          model={model}
          card={getStarCard(reward.cardId)}
          isDuplicate={reward.isDuplicate}
        />
      );
    case 'rank':
      return (
        <BadgeReveal
          key={rewardNumber}
          model={model}
          eyebrow={messages.newRank}
          title={getRankTitle(reward.rankIndex)}
          detail={rankMessages.position(reward.rankIndex)}
          badge={<RankBadge rankIndex={reward.rankIndex} size={badgeSize} />}
        />
      );
    case 'achievement': {
      const { title, description, imageAsset } = getAchievement(reward.achievementId);
      return (
        <BadgeReveal
          key={rewardNumber}
          model={model}
          eyebrow={messages.newAchievement}
          title={title}
          detail={description}
          badge={<Illustration asset={imageAsset} size={badgeSize} />}
        />
      );
    }
    case undefined:
      return (
        <Screen>
          <StateView
            artwork={<Mascot pose="sleep" size={160} />}
            title={messages.emptyTitle}
            description={cardMessages.hint}
            action={{ label: commonMessages.done, onPress: navigation.goBack }}
          />
        </Screen>
      );
  }
}
