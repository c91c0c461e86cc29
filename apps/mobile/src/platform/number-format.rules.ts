/** Groups thousands with commas. `Intl` is too slow on Hermes to call once per frame. */
export function formatNumber(value: number, fractionDigits: number = 0): string {
  'worklet';
  const magnitude = Math.abs(value).toFixed(fractionDigits);
  const sign = value < 0 && Number(magnitude) > 0 ? '−' : '';
  return sign + magnitude.replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "1 lesson", "3 lessons". */
export function formatCount(count: number, singular: string, plural?: string): string {
  'worklet';
  return `${formatNumber(count)} ${Math.round(count) === 1 ? singular : (plural ?? `${singular}s`)}`;
}
