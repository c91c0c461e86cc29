import { getRankTitle } from '@orbitling/content';
import { colors, MediaRow, PressableSurface, radii, Text, useLayout } from '@orbitling/ui';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RankBadge } from '../../../components/RankBadge';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { useProgress } from '../../progress/useProgress';
import { getCoursesAwarding } from '../ranks.rules';
import { rankMessages as messages } from '../rewards.messages';

export function RankSummary(): ReactElement {
  const navigation = useAppNavigation();
  const { isCompact, isWide, isLargeText } = useLayout();
  const { rankIndex } = useProgress();
  const phoneBadgeSize = isCompact ? 72 : 96;
  return (
    <PressableSurface surface="clear" onPress={() => navigation.navigate('Ranks')} style={styles.summary}>
      <MediaRow
        leading={<RankBadge rankIndex={rankIndex} size={isWide ? 140 : phoneBadgeSize} />}
        trailing={<CaretRightIcon size={18} weight="bold" color={colors.foreground.muted} />}
      >
        <Text variant="captionStrong" color="primary">
          {messages.position(rankIndex)}
        </Text>
        <Text variant={isCompact || isLargeText ? 'title' : 'display'}>{getRankTitle(rankIndex)}</Text>
        <Text variant="caption" color="muted">
          {messages.nextStep(getCoursesAwarding(rankIndex + 1))}
        </Text>
      </MediaRow>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  summary: { borderRadius: radii.card },
});
