import { colors, PressableSurface, radii, Row, spacing, Stack, Text, useLayout } from '@orbitling/ui';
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
      <Row gap="x1" justify="space-between" isFlexible isWrapping>
        <View style={styles.title}>
          <Text variant="heading">{PLAN_TITLES[plan]}</Text>
          <Text variant="caption" color="muted">
            {PLAN_MESSAGES[plan].detail}
          </Text>
        </View>
        <Stack gap="x0_5" align={isLargeText ? 'flex-start' : 'flex-end'}>
          <Text variant="bodyStrong">{displayPrice}</Text>
          <Text variant="caption" color="muted">
            {PLAN_MESSAGES[plan].period}
          </Text>
        </Stack>
      </Row>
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
  title: { flexShrink: 1 },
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
