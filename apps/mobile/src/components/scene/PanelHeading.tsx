import { Row, Stack, Text, useLayout } from '@orbitling/ui';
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

/** The first row of a `SceneScreen`'s panel. With large text, the buttons move down beside the detail. */
export function PanelHeading({ title, detail, readAloud, children }: PanelHeadingProps): ReactElement {
  const { isLargeText } = useLayout();
  const heading = (
    <Text variant="title" role="heading">
      {title}
    </Text>
  );
  return (
    <Stack gap="x0_5">
      {isLargeText && heading}
      <Row gap="x2">
        <Stack gap="x0_5" isFlexible>
          {!isLargeText && heading}
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </Stack>
        {readAloud && <ReadAloudButton readAloud={readAloud} />}
        {children}
      </Row>
    </Stack>
  );
}
