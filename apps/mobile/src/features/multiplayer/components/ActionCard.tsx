import { Card, colors, Text, type ForegroundColor, type Surface, MediaRow } from '@orbitling/ui';
import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactElement } from 'react';
import { IconBadge } from './IconBadge';

type ActionCardProps = {
  icon: Icon;
  color: ForegroundColor;
  title: string;
  detail: string;
  surface?: Surface;
  onPress: () => void;
};

export function ActionCard({ icon, color, title, detail, ...cardProps }: ActionCardProps): ReactElement {
  return (
    <Card {...cardProps}>
      <MediaRow
        leading={<IconBadge icon={icon} color={color} size={54} />}
        trailing={<CaretRightIcon size={18} weight="bold" color={colors.foreground.muted} />}
      >
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="reading">
          {detail}
        </Text>
      </MediaRow>
    </Card>
  );
}
