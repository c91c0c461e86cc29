import { Card, colors, Row, Stack, Text, type ForegroundColor, type Surface } from '@orbitling/ui';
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
      <Row>
        <IconBadge icon={icon} color={color} size={54} />
        <Stack gap="x0_5" isFlexible>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="reading">
            {detail}
          </Text>
        </Stack>
        <CaretRightIcon size={18} weight="bold" color={colors.foreground.muted} />
      </Row>
    </Card>
  );
}
