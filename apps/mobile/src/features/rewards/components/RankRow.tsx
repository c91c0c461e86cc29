import { getRankTitle } from '@orbitling/content';
import { colors, MediaRow, radii, spacing, Text, type ForegroundColor } from '@orbitling/ui';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RankBadge } from '../../../components/RankBadge';
import { getCoursesAwarding, type RankStatus } from '../ranks.rules';
import { rankMessages as messages } from '../rewards.messages';

const BADGE_SIZE = 64;
const STATUS_COLORS: Record<RankStatus, ForegroundColor> = {
  reached: 'success',
  current: 'primary',
  next: 'information',
  later: 'muted',
};

/** One rank, with the connector that joins it to the rank above. */
export function RankRow({ rankIndex, status }: { rankIndex: number; status: RankStatus }): ReactElement {
  const isReached = status === 'reached' || status === 'current';
  return (
    <>
      {rankIndex > 0 && <View style={[styles.connector, isReached && styles.reachedConnector]} />}
      <MediaRow
        accessible
        leading={
          <View style={status === 'later' && styles.laterBadge}>
            <RankBadge rankIndex={rankIndex} size={BADGE_SIZE} />
          </View>
        }
        trailing={
          isReached && <SealCheckIcon size={28} weight="fill" color={colors.foreground[STATUS_COLORS[status]]} />
        }
        style={[styles.row, status === 'current' && styles.currentRow]}
      >
        <Text variant="captionStrong" color={STATUS_COLORS[status]}>
          {messages.status(rankIndex, messages.statuses[status])}
        </Text>
        <Text variant="heading">{getRankTitle(rankIndex)}</Text>
        {!isReached && (
          <Text variant="caption" color="muted">
            {messages.requirement(getCoursesAwarding(rankIndex))}
          </Text>
        )}
      </MediaRow>
    </>
  );
}

const styles = StyleSheet.create({
  connector: {
    width: 4,
    height: spacing.x4,
    marginLeft: spacing.x3 + BADGE_SIZE / 2,
    backgroundColor: colors.background.selected,
  },
  reachedConnector: { backgroundColor: colors.foreground.success },
  row: {
    paddingHorizontal: spacing.x3,
    paddingVertical: spacing.x2,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.background.card,
    backgroundColor: colors.background.card,
  },
  currentRow: { borderColor: colors.foreground.primary, backgroundColor: colors.background.raised },
  laterBadge: { opacity: 0.4 },
});
