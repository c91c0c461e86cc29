import { sizes, spacing, useLayout } from '@orbitling/ui';
import { useState } from 'react';
import { useAppNavigation } from '../../platform/useAppNavigation';
import type { Progress } from '../progress/progress.types';
import { useProgress } from '../progress/useProgress';
import { getAchievementItems, getCardItems, type CollectionItem } from './collection.rules';
import type { RewardSection } from './rewards.constants';

/** Points, at the default text size. */
const MIN_TILE_WIDTHS = { phone: 106, tablet: 130 };

export type RewardsModel = {
  section: RewardSection;
  /** Empty for certificates, which their own feature lists. */
  items: CollectionItem[];
  columnCount: number;
  /** The item whose sheet is open. */
  selectedItem: CollectionItem | null;
  onSelectSection: (section: RewardSection) => void;
  onOpenItem: (item: CollectionItem) => void;
  onCloseItem: () => void;
};

function getSectionItems(section: RewardSection, progress: Progress): CollectionItem[] {
  if (section === 'cards') return getCardItems(progress);
  return section === 'achievements' ? getAchievementItems(progress) : [];
}

function useColumnCount(): number {
  const { width, fontScale, isWide } = useLayout();
  const contentWidth = Math.min(width, sizes.page) - 2 * spacing.screenEdge;
  const tileWidth = MIN_TILE_WIDTHS[isWide ? 'tablet' : 'phone'] * fontScale;
  return Math.max(1, Math.floor(contentWidth / tileWidth));
}

export function useRewards(): RewardsModel {
  const navigation = useAppNavigation();
  const progress = useProgress();
  const columnCount = useColumnCount();
  const [section, setSection] = useState<RewardSection>('cards');
  const [selectedItem, setSelectedItem] = useState<CollectionItem | null>(null);

  function onOpenItem(item: CollectionItem): void {
    if (item.kind === 'card' && item.earnedAt !== null) navigation.navigate('StarCard', { cardId: item.id });
    else setSelectedItem(item);
  }

  return {
    section,
    items: getSectionItems(section, progress),
    columnCount,
    selectedItem,
    onSelectSection: setSection,
    onOpenItem,
    onCloseItem: () => setSelectedItem(null),
  };
}
