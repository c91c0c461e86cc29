import type { ReactElement } from 'react';
import { CircularProgress } from 'react-native-circular-progress';
import { useFontScale } from '../hooks/useUiPreferences';
import { colors } from '../tokens/colors';
import { Text } from './Text';

/** `fraction` is 0 to 1, and is shown as a percentage. */
export function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  const percent = Math.round(fraction * 100);
  const fontScale = useFontScale();
  return (
    <CircularProgress
      size={50 * fontScale}
      width={5 * fontScale}
      fill={percent}
      rotation={0}
      lineCap="round"
      tintColor={colors.foreground.primary}
      backgroundColor={colors.background.selected}
    >
      {() => <Text variant="captionStrong">{`${percent}%`}</Text>}
    </CircularProgress>
  );
}
