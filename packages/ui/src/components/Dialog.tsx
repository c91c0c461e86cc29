import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLayout } from '../hooks/useLayout';
import { colors } from '../tokens/colors';
import { radii, spacing } from '../tokens/metrics';
import { Button, type ButtonProps } from './Button';
import { Overlay } from './Overlay';
import { PanelScrollArea } from './PanelScrollArea';
import { Stack } from './Stack';
import { Text } from './Text';

const MAX_WIDTH = 340;

type DialogProps = {
  title: string;
  description: string;
  artwork?: ReactNode;
  confirmAction?: ButtonProps;
  /** Android's back button runs it too. */
  cancelAction: ButtonProps;
};

/** A question that closes only by a button. It is open while it is mounted; render it after `Screen`, as its sibling. */
export function Dialog({ title, description, artwork, confirmAction, cancelAction }: DialogProps): ReactElement {
  const { fontScale, isLargeText } = useLayout();
  useAnnouncement(title);
  // KeyboardAvoidingView does not avoid a keyboard that opened before it mounted.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Overlay position="center" onBackPress={cancelAction.onPress}>
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={[styles.dialog, { maxWidth: MAX_WIDTH * fontScale }]}
      >
        <PanelScrollArea persistentScrollbar contentContainerStyle={styles.content}>
          {artwork && !isLargeText && <View style={styles.artwork}>{artwork}</View>}
          <Text variant="title" role="heading" align="center">
            {title}
          </Text>
          <Text color="reading" align="center">
            {description}
          </Text>
        </PanelScrollArea>
        <Stack gap="x2" style={[styles.footer, isLargeText && styles.dividedFooter]}>
          {confirmAction && <Button {...confirmAction} />}
          <Button variant="secondary" {...cancelAction} />
        </Stack>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    width: '90%',
    marginBottom: spacing.x8,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.background.card,
  },
  content: { gap: spacing.x2, padding: spacing.x5, paddingBottom: spacing.x4 },
  artwork: { alignItems: 'center' },
  footer: { padding: spacing.x5, paddingTop: 0 },
  // The line shows that large text scrolls under the buttons.
  dividedFooter: {
    padding: spacing.x3,
    paddingTop: spacing.x3,
    borderTopWidth: 1,
    borderTopColor: colors.stroke.control,
  },
});
