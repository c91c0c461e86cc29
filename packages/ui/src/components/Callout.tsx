import type { Icon } from 'phosphor-react-native';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type ForegroundColor } from '../tokens/colors';
import { radii, spacing } from '../tokens/metrics';
import { MediaRow } from './MediaRow';
import { Text } from './Text';

type CalloutProps = { title?: string; text: string; icon?: Icon; color?: ForegroundColor };

/** A notice inside a screen's content. */
export function Callout({
  title,
  text,
  icon: CalloutIcon = InfoIcon,
  color = 'information',
}: CalloutProps): ReactElement {
  return (
    <MediaRow
      accessible
      leading={<CalloutIcon size={26} weight="fill" color={colors.foreground[color]} />}
      style={styles.callout}
    >
      {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
      <Text variant="caption" color="reading">
        {text}
      </Text>
    </MediaRow>
  );
}

const styles = StyleSheet.create({
  callout: { padding: spacing.x3, borderRadius: radii.button, backgroundColor: colors.background.raised },
});
