import { colors, type ForegroundColor } from '@orbitling/ui';
import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

type IconBadgeProps = { icon: Icon; color: ForegroundColor; size: number };

export function IconBadge({ icon: BadgeIcon, color, size }: IconBadgeProps): ReactElement {
  return (
    <View style={{ padding: size * 0.19, borderRadius: size * 0.3, backgroundColor: colors.foreground[color] }}>
      <BadgeIcon size={size * 0.62} weight="fill" color={colors.background.page} />
    </View>
  );
}
