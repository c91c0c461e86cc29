import { Row, sizes, spacing, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { ReadAloudButton } from '../../features/read-aloud/ReadAloudButton';
import type { ReadAloud } from '../../features/read-aloud/useReadAloud';

/** The screen's edges and one button. */
const TITLE_RESERVED_WIDTH = 2 * spacing.screenEdge + spacing.x2 + sizes.touchTarget;

type PanelHeadingProps = {
  title: string;
  detail: string;
  /** Adds the button that speaks the panel's story. */
  readAloud?: ReadAloud;
  /** An `IconButton` at the trailing edge. */
  children?: ReactNode;
};

/** The first row of a `SceneScreen`'s panel. With large text, the read-aloud button moves down beside the detail. */
export function PanelHeading({ title, detail, readAloud, children }: PanelHeadingProps): ReactElement {
  const { isLargeText } = useLayout();
  const heading = (
    <Text variant="title" role="heading" reservedWidth={TITLE_RESERVED_WIDTH}>
      {title}
    </Text>
  );
  const caption = (
    <Text variant="caption" color="muted">
      {detail}
    </Text>
  );
  const readAloudButton = readAloud && <ReadAloudButton readAloud={readAloud} />;

  if (isLargeText) {
    return (
      <Stack gap="x0_5">
        <Row gap="x2" align="flex-start">
          <Stack isFlexible>{heading}</Stack>
          {children}
        </Row>
        <Row gap="x2" align="flex-start">
          <Stack isFlexible>{caption}</Stack>
          {readAloudButton}
        </Row>
      </Stack>
    );
  }
  return (
    <Row gap="x2">
      <Stack gap="x0_5" isFlexible>
        {heading}
        {caption}
      </Stack>
      {readAloudButton}
      {children}
    </Row>
  );
}
