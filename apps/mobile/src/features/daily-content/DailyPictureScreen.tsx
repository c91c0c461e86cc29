import { IconButton, Text, useLayout } from '@orbitling/ui';
import { MagnifyingGlassMinusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassMinus';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { useEffect, useState, type ReactElement } from 'react';
import { PanelHeading } from '../../components/scene/PanelHeading';
import { SceneScreen } from '../../components/scene/SceneScreen';
import { useToday } from '../../platform/useNow';
import { useRecordDiscovery } from '../progress/useRecordActivity';
import { useReadAloud } from '../read-aloud/useReadAloud';
import { ZoomablePicture } from './components/ZoomablePicture';
import { pictureMessages as messages } from './daily-content.messages';
import { findDailyEntry, formatEntryDate } from './daily-entry.rules';
import { CLOSE_ZOOM, FITTED_ZOOM } from './picture-zoom.rules';
import { usePictureZoom } from './usePictureZoom';

export function DailyPictureScreen(): ReactElement {
  const { isCompact } = useLayout();
  const today = useToday();
  // An open picture stays when midnight passes.
  const [entry] = useState(() => findDailyEntry(today));
  const { pictureAsset, pictureTitle, pictureCaption, pictureCredit } = entry;
  const readAloud = useReadAloud([pictureTitle, pictureCaption]);
  const pictureZoom = usePictureZoom();
  const { isZoomed, animateZoom } = pictureZoom;
  const recordPicture = useRecordDiscovery('daily-pictures');
  useEffect(() => recordPicture(entry.date), [entry.date, recordPicture]);

  return (
    <SceneScreen
      renderScene={(viewport) => (
        <ZoomablePicture
          asset={pictureAsset}
          description={pictureTitle}
          viewport={viewport}
          pictureZoom={pictureZoom}
        />
      )}
      actions={
        <IconButton
          icon={isZoomed ? MagnifyingGlassMinusIcon : MagnifyingGlassPlusIcon}
          label={isZoomed ? messages.zoomOut : messages.zoomIn}
          onPress={() => animateZoom(isZoomed ? FITTED_ZOOM : CLOSE_ZOOM)}
        />
      }
    >
      <PanelHeading title={pictureTitle} detail={messages.eyebrow(formatEntryDate(entry))} readAloud={readAloud} />
      <Text variant={isCompact ? 'body' : 'reading'} color="reading">
        {pictureCaption}
      </Text>
      <Text variant="caption" color="muted">
        {pictureCredit}
      </Text>
    </SceneScreen>
  );
}
