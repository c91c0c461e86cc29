import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useFontScale } from '../hooks/useUiPreferences';
import { spacing } from '../tokens/metrics';
import { Button, type ButtonProps } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

const MAX_WIDTH = 380;

type StateViewProps = {
  artwork: ReactNode;
  title: string;
  description: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
};

/** An empty, offline, denied, error or success state: artwork, one sentence and a next step. */
export function StateView({ artwork, title, description, action, secondaryAction }: StateViewProps): ReactElement {
  useAnnouncement(title);
  const maxWidth = MAX_WIDTH * useFontScale();
  return (
    <Stack align="center" justify="center" gap="x2" style={[styles.state, { maxWidth }]}>
      {artwork}
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.description}>
        {description}
      </Text>
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <Button variant="secondary" style={styles.action} {...secondaryAction} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignSelf: 'center', width: '100%', paddingVertical: spacing.x4 },
  description: { marginBottom: spacing.x3 },
  action: { alignSelf: 'stretch' },
});
