import { useFeedback } from '@orbitling/ui';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ScreenProps } from '../../platform/navigation.types';
import type { Night } from './constellations.types';
import { findTarget, getSighting, type TargetEntry } from './sighting.rules';

type ChartScreenProps = ScreenProps<'Constellations'>;

type ConstellationsViewModel = {
  selection: TargetEntry | undefined;
  /** `undefined` clears the selection. */
  onSelect: (targetId: string | undefined) => void;
  onSettleTime: (minute: number) => void;
  onOpenList: (options: { isSearching: boolean }) => void;
  onOpenPuzzles: () => void;
};

/** The selection is a route parameter, so that the list and the puzzles can set it as they return to the chart. */
export function useConstellations(night: Night): ConstellationsViewModel {
  const navigation = useNavigation<ChartScreenProps['navigation']>();
  const { params } = useRoute<ChartScreenProps['route']>();
  const playFeedback = useFeedback();
  const [settledMinute, setSettledMinute] = useState(night.defaultMinute);
  const selection = useMemo(() => {
    const target = findTarget(night, params?.targetId);
    return target && { target, sighting: getSighting(target, night, settledMinute) };
  }, [night, params, settledMinute]);
  const shownMinute = selection?.sighting.minute ?? settledMinute;

  function onSelect(targetId: string | undefined): void {
    if (targetId) playFeedback('select');
    setSettledMinute(shownMinute);
    navigation.setParams({ targetId });
  }

  return {
    selection,
    onSelect,
    onSettleTime: setSettledMinute,
    onOpenList: ({ isSearching }) => navigation.navigate('ConstellationList', { minute: settledMinute, isSearching }),
    onOpenPuzzles: () => navigation.navigate('StarPuzzles'),
  };
}
