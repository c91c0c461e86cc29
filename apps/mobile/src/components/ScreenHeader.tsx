import { Row, sizes, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BackButton } from './BackButton';

type ScreenHeaderProps = {
  title?: string;
  /** `tab` has a large title and no button. */
  kind?: 'back' | 'close' | 'tab';
  /** Controls at the trailing edge. */
  children?: ReactNode;
};

/** With large text on a phone, the title takes its own row under the buttons. */
export function ScreenHeader({ title, kind = 'back', children }: ScreenHeaderProps): ReactElement {
  const hasControls = kind !== 'tab' || Boolean(children);
  const hasTitleRow = useLayout().isStacked && hasControls;
  const heading = title !== undefined && (
    <Text variant={kind === 'tab' ? 'display' : 'title'} role="heading">
      {title}
    </Text>
  );
  return (
    <Stack gap="x1">
      <Row style={styles.bar}>
        {kind !== 'tab' && <BackButton kind={kind} />}
        <Stack isFlexible>{!hasTitleRow && heading}</Stack>
        {children}
      </Row>
      {hasTitleRow && heading}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget },
});
