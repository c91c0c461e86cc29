import { MAX_HEADER_FONT_SCALE, Row, sizes, Stack, Text } from '@orbitling/ui';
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

export function ScreenHeader({ title, kind = 'back', children }: ScreenHeaderProps): ReactElement {
  return (
    <Row style={styles.header}>
      {kind !== 'tab' && <BackButton kind={kind} />}
      <Stack isFlexible>
        {title !== undefined && (
          <Text
            variant={kind === 'tab' ? 'display' : 'title'}
            role="heading"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </Stack>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
});
