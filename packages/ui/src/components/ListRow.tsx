import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, type ForegroundColor } from '../tokens/colors';
import { radii, spacing } from '../tokens/metrics';
import { MediaRow } from './MediaRow';
import { PressableSurface } from './PressableSurface';
import { SwitchIndicator } from './SwitchIndicator';
import { Text } from './Text';

type RowContentProps = {
  title: string;
  detail?: string;
  icon?: Icon;
  iconColor?: ForegroundColor;
  /** A picture, in place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

function RowContent({
  title,
  detail,
  icon: RowIcon,
  iconColor = 'information',
  leading,
  trailing,
}: RowContentProps): ReactElement {
  const picture = RowIcon ? <RowIcon size={26} weight="fill" color={colors.foreground[iconColor]} /> : leading;
  return (
    <MediaRow leading={picture} trailing={trailing} style={styles.row}>
      <Text variant="bodyStrong" align="left">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      )}
    </MediaRow>
  );
}

/** With `onPress` the row is a button, and ends in a chevron unless `trailing` is given. */
export function ListRow({ onPress, ...content }: RowContentProps & { onPress?: () => void }): ReactElement {
  if (!onPress) return <RowContent {...content} />;
  return (
    <PressableSurface surface="clear" onPress={onPress}>
      <RowContent trailing={<CaretRightIcon size={18} weight="bold" color={colors.foreground.muted} />} {...content} />
    </PressableSurface>
  );
}

type SwitchRowProps = Omit<RowContentProps, 'trailing'> & { isOn: boolean; onChange: (isOn: boolean) => void };

export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  return (
    <PressableSurface role="switch" aria-checked={isOn} surface="clear" onPress={() => onChange(!isOn)}>
      <RowContent {...content} trailing={<SwitchIndicator isOn={isOn} />} />
    </PressableSurface>
  );
}

/** A card of rows, with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divider}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, paddingHorizontal: spacing.x4, paddingVertical: spacing.x3 },
  group: { borderRadius: radii.card, overflow: 'hidden', backgroundColor: colors.background.card },
  divider: { borderTopWidth: 1, borderTopColor: colors.stroke.divider },
});
