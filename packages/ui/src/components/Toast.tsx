import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../tokens/colors';
import { durationsMs, radii, sizes, spacing } from '../tokens/metrics';
import { Entrance } from './Entrance';
import { Text } from './Text';

const ICONS = { success: CheckCircleIcon, information: InfoIcon, error: WarningCircleIcon };

type ToastMessage = { text: string; tone: keyof typeof ICONS };

const ToastContext = createContext<(message: ToastMessage) => void>(() => {});

export function useToast(): (message: ToastMessage) => void {
  return useContext(ToastContext);
}

function Toast({ text, tone }: ToastMessage): ReactElement {
  const insets = useSafeAreaInsets();
  const ToneIcon = ICONS[tone];
  return (
    <View role="status" style={[styles.position, { top: insets.top + spacing.x2 }]}>
      <Entrance style={styles.toast}>
        <ToneIcon size={26} weight="fill" color={colors.foreground[tone]} />
        <Text variant="bodyStrong" style={styles.text}>
          {text}
        </Text>
      </Entrance>
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timeoutId = setTimeout(() => setMessage(null), durationsMs.toast);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message && <Toast key={message.text} {...message} />}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.x4, right: spacing.x4, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.x3,
    width: '100%',
    maxWidth: sizes.column,
    padding: spacing.x4,
    borderRadius: radii.card,
    backgroundColor: colors.background.selected,
    boxShadow: `0 8px 24px ${colors.background.scrim}`,
  },
  text: { flex: 1 },
});
