export const colors = {
  background: {
    page: '#0D1033',
    card: '#1A1F4F',
    raised: '#272E6B',
    selected: '#3A4294',
    selectedPressed: '#454EA8',
    primary: '#FFC83D',
    primaryPressed: '#EBAE17',
    feature: '#5B35D5',
    featurePressed: '#4B28BD',
    success: '#12453F',
    error: '#4B1F45',
    danger: '#FF6B6B',
    dangerPressed: '#F05555',
    /** Behind a label that floats over a picture. */
    label: '#0D1033D9',
    scrim: '#05061AC7',
  },
  foreground: {
    default: '#FFFFFF',
    reading: '#E7E9FF',
    muted: '#B4BAE8',
    onPrimary: '#2A1B00',
    primary: '#FFC83D',
    success: '#3DDC97',
    error: '#FF7070',
    information: '#4CC3FF',
    streak: '#FF8A3D',
    violet: '#9B7BFF',
    pink: '#FF7EC8',
    cyan: '#7CF3FF',
  },
  stroke: {
    divider: '#272E6B',
    control: '#737BC9',
  },
} as const;

export type ForegroundColor = keyof typeof colors.foreground;

const { background } = colors;

/** The fills of a pressable element, at rest and while pressed. */
export const surfaces = {
  clear: { rest: `${background.raised}00`, pressed: background.raised },
  card: { rest: background.card, pressed: background.raised },
  raised: { rest: background.raised, pressed: background.selected },
  selected: { rest: background.selected, pressed: background.selectedPressed },
  primary: { rest: background.primary, pressed: background.primaryPressed },
  feature: { rest: background.feature, pressed: background.featurePressed },
  danger: { rest: background.danger, pressed: background.dangerPressed },
  success: { rest: background.success, pressed: background.success },
  error: { rest: background.error, pressed: background.error },
} as const;

export type Surface = keyof typeof surfaces;
