import { MAX_HEADER_FONT_SCALE, Row, Stack, Text, useLayout } from '@orbitling/ui';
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
  const { isLargeText } = useLayout();
  const detailText = (
    <Text variant="caption" color="muted">
      {detail}
    </Text>
  );
  return (
    <Stack gap="x0_5">
      <Row gap="x2">
        <Stack gap="x0_5" isFlexible>
          <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {title}
          </Text>
          {!isLargeText && detailText}
        </Stack>
        {readAloud && <ReadAloudButton readAloud={readAloud} />}
        {children}
      </Row>
      {isLargeText && detailText}
    </Stack>
  );
}
