import type { ReactElement, ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { Row, Stack } from './Stack';

type MediaRowProps = ViewProps & { leading: ReactNode; trailing?: ReactNode };

/** Lines of text between a picture and `trailing`. With large text on a phone, the text takes its own row under them. */
export function MediaRow({ leading, trailing, children, ...props }: MediaRowProps): ReactElement {
  const { isStacked } = useLayout();
  if (isStacked && leading) {
    return (
      <Stack gap="x1" {...props}>
        <Row justify="space-between">
          {leading}
          {trailing}
        </Row>
        <Stack gap="x0_5">{children}</Stack>
      </Stack>
    );
  }
  return (
    <Row {...props}>
      {leading}
      <Stack gap="x0_5" isFlexible>
        {children}
      </Stack>
      {trailing}
    </Row>
  );
}
