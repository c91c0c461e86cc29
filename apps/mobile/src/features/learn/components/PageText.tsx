import type { LessonPage } from '@orbitling/content';
import { colors, fontFamilies, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { splitPageText } from '../page-text.rules';

type PageTextProps = { page: LessonPage; spokenIndex: number | null; onOpenTerm: (term: string) => void };

/** The spans inherit the paragraph's font size. As `Text`, each would be fitted to its own longest word. */
export function PageText({ page, spokenIndex, onOpenTerm }: PageTextProps): ReactElement {
  const variant = useLayout().isShort ? 'body' : 'reading';
  return (
    <Text variant={variant} color="reading">
      {splitPageText(page.text, page.glossaryTerms ?? [], spokenIndex).map(({ text, term, isSpoken }, index) => {
        const linkProps = term === undefined ? {} : { role: 'link' as const, onPress: () => onOpenTerm(term) };
        return (
          <NativeText
            key={index}
            allowFontScaling={false}
            {...linkProps}
            style={[term !== undefined && styles.term, isSpoken && styles.spoken]}
          >
            {text}
          </NativeText>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  term: {
    color: colors.foreground.cyan,
    fontFamily: fontFamilies.strong,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  spoken: { color: colors.foreground.onPrimary, backgroundColor: colors.background.primary },
});
