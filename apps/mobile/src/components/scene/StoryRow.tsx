import { Row, Stack, useLayout } from '@orbitling/ui';
import type { ComponentProps, ReactElement } from 'react';
import { ReadAloudButton } from '../../features/read-aloud/ReadAloudButton';
import type { ReadAloud } from '../../features/read-aloud/useReadAloud';

type StoryRowProps = Pick<ComponentProps<typeof Row>, 'align' | 'children'> & { readAloud: ReadAloud };

/** Text with a read-aloud button beside it, or under it where large text needs the whole width. */
export function StoryRow({ readAloud, align, children }: StoryRowProps): ReactElement {
  if (useLayout().isStacked) {
    return (
      <Stack gap="x1">
        {children}
        <ReadAloudButton readAloud={readAloud} />
      </Stack>
    );
  }
  return (
    <Row align={align}>
      <Stack gap="x0_5" isFlexible>
        {children}
      </Stack>
      <ReadAloudButton readAloud={readAloud} />
    </Row>
  );
}
