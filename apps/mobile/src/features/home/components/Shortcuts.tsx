import { colors, PressableSurface, radii, Row, sizes, spacing, Text } from '@orbitling/ui';
import { LightningIcon } from 'phosphor-react-native/src/icons/Lightning';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { homeMessages as messages } from '../home.messages';

const SHORTCUTS = [
  { route: 'QuizCategories', label: messages.quickQuiz, icon: LightningIcon, color: colors.foreground.success },
  { route: 'Multiplayer', label: messages.playTogether, icon: UsersThreeIcon, color: colors.foreground.information },
] as const;

export function Shortcuts(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Row isWrapping>
      {SHORTCUTS.map(({ route, label, icon: ShortcutIcon, color }) => (
        <PressableSurface key={route} onPress={() => navigation.navigate(route)} style={styles.shortcut}>
          <ShortcutIcon size={24} weight="fill" color={color} />
          <Text variant="heading">{label}</Text>
        </PressableSurface>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.x2,
    maxWidth: '100%',
    minHeight: sizes.button,
    padding: spacing.x3,
    borderRadius: radii.button,
  },
});
