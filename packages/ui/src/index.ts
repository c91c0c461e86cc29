export { AnimatedText } from './components/AnimatedText';
export { Button, type ButtonProps } from './components/Button';
export { Callout } from './components/Callout';
export { Card } from './components/Card';
export { Chip } from './components/Chip';
export { Dialog } from './components/Dialog';
export { DoubleTapGuard } from './components/DoubleTapGuard';
export { EdgeFade } from './components/EdgeFade';
export { Entrance } from './components/Entrance';
export { Grid } from './components/Grid';
export { IconButton } from './components/IconButton';
export { ListGroup, ListRow, SwitchRow } from './components/ListRow';
export { MediaRow } from './components/MediaRow';
export { IsScreenFocusedContext, useIsOverlayOpen } from './components/Overlay';
export { PanelScrollArea } from './components/PanelScrollArea';
export { Pill } from './components/Pill';
export { PressableSurface } from './components/PressableSurface';
export { ProgressBar } from './components/ProgressBar';
export { ProgressRing } from './components/ProgressRing';
export { FloatingBarHeightContext, Screen, useScreenContentStyle } from './components/Screen';
export { ScrollArea } from './components/ScrollArea';
export { SectionTitle } from './components/SectionTitle';
export { SegmentedControl } from './components/SegmentedControl';
export { Sheet } from './components/Sheet';
export { Skeleton } from './components/Skeleton';
export { Slider } from './components/Slider';
export { Row, Stack } from './components/Stack';
export { StatRow, type Stat } from './components/StatRow';
export { StateView } from './components/StateView';
export { Text } from './components/Text';
export { TextField } from './components/TextField';
export { ToastProvider, useToast } from './components/Toast';
export { useAnnouncement } from './hooks/useAnnouncement';
export { useBottomPadding } from './hooks/useBottomPadding';
export { useEasedValue } from './hooks/useEasedValue';
export { useLayout } from './hooks/useLayout';
export { useMeasuredSize, type Size } from './hooks/useMeasuredSize';
export { useOscillation } from './hooks/useOscillation';
export {
  UiPreferencesContext,
  useFeedback,
  useIsReducedMotion,
  type FeedbackKind,
  type UiPreferences,
} from './hooks/useUiPreferences';
export { colors, type ForegroundColor, type Surface } from './tokens/colors';
export { durationsMs, radii, sizes, spacing } from './tokens/metrics';
export { fontFamilies, fontSources, MAX_FONT_SCALE, textStyles, type TextVariant } from './tokens/typography';
