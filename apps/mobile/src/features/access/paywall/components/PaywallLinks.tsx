import { PressableSurface, radii, Row, sizes, spacing, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../../platform/useAppNavigation';
import { accessMessages as messages } from '../../access.messages';
import { paywallMessages } from '../paywall.messages';

export function PaywallLinks({ onRestore }: { onRestore: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const links = [
    { label: messages.restore, onPress: onRestore },
    { label: messages.privacy, onPress: () => navigation.navigate('Privacy') },
    { label: paywallMessages.terms, onPress: () => navigation.navigate('Terms') },
  ];
  return (
    <Row gap="x0_5" justify="center" isWrapping>
      {links.map(({ label, onPress }) => (
        <PressableSurface key={label} surface="clear" onPress={onPress} style={styles.link}>
          <Text variant="captionStrong" color="information" align="center">
            {label}
          </Text>
        </PressableSurface>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  link: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.x2,
    borderRadius: radii.medium,
  },
});
