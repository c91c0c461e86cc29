import { colors, PressableSurface, radii, spacing, Text, useLayout } from '@orbitling/ui';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Product } from '../../../../platform/billing.types';
import { PLAN_TITLES } from '../../access.messages';
import { PlanArtwork } from '../../PlanArtwork';
import { PLAN_MESSAGES } from '../paywall.messages';

export const PLAN_OPTION_HEIGHT = 64;

type PlanOptionProps = { product: Product; isSelected: boolean; onSelect: () => void };

export function PlanOption({ product: { plan, displayPrice }, isSelected, onSelect }: PlanOptionProps): ReactElement {
  const { isCompact, isLargeText } = useLayout();
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      surface={isSelected ? 'raised' : 'card'}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      {!isCompact && <PlanArtwork plan={plan} size={48} />}
      <View style={[styles.summary, !isLargeText && styles.inlineSummary]}>
        <View style={styles.title}>
          <Text variant="heading">{PLAN_TITLES[plan]}</Text>
          <Text variant="caption" color="muted">
            {PLAN_MESSAGES[plan].detail}
          </Text>
        </View>
        <View style={isLargeText ? styles.inlinePrice : styles.stackedPrice}>
          <Text variant="bodyStrong">{displayPrice}</Text>
          <Text variant="caption" color="muted">
            {PLAN_MESSAGES[plan].period}
          </Text>
        </View>
      </View>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        {isSelected && <CheckIcon size={14} weight="bold" color={colors.foreground.onPrimary} />}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.x3,
    minHeight: PLAN_OPTION_HEIGHT,
    paddingHorizontal: spacing.x3,
    paddingVertical: spacing.x1_5,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedOption: { borderColor: colors.foreground.primary },
  summary: { flex: 1, gap: spacing.x1 },
  inlineSummary: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
  inlinePrice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.x2 },
  stackedPrice: { alignItems: 'flex-end', gap: spacing.x0_5 },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.stroke.control,
  },
  selectedIndicator: { borderColor: colors.background.primary, backgroundColor: colors.background.primary },
});
