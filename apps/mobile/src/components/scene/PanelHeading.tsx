import { Row, Stack, Text } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';

type PanelHeadingProps = {
  title: string;
  detail: string;
  /** Controls at the trailing edge. */
  children?: ReactNode;
};

/** The first row of a `SceneScreen`'s panel. */
export function PanelHeading({ title, detail, children }: PanelHeadingProps): ReactElement {
  return (
    <Row gap="x2">
      <Stack gap="x0_5" isFlexible>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}
