import { Row, Stack, Text } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { ReadAloudButton } from '../../features/read-aloud/ReadAloudButton';
import type { ReadAloud } from '../../features/read-aloud/useReadAloud';

type PanelHeadingProps = {
  title: string;
  detail: string;
  /** Adds the button that speaks the panel's story. */
  readAloud?: ReadAloud;
  /** Controls at the trailing edge. */
  children?: ReactNode;
};

/** The first row of a `SceneScreen`'s panel. */
export function PanelHeading({ title, detail, readAloud, children }: PanelHeadingProps): ReactElement {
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
      {readAloud && <ReadAloudButton readAloud={readAloud} />}
      {children}
    </Row>
  );
}
