import { Grid, ListRow, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { FlushListGroup } from '../../../../components/FlushListGroup';
import { RowThumbnail } from '../../../../components/LessonLink';
import { PictureTile } from '../../../../components/PictureTile';
import { PanelHeading } from '../../../../components/scene/PanelHeading';
import { useReadAloud } from '../../../read-aloud/useReadAloud';
import { FEATURE_KINDS, getFeaturesOfKind, type FeatureKind } from '../moon-features.rules';
import { KIND_APPEARANCES } from '../moon-map.constants';
import { moonMapMessages as messages } from '../moon-map.messages';

/** With these, the three tiles fill a tablet's panel. */
const TILE_ASPECT_RATIOS = { landscape: 2.4, upright: 1.3 };

type MapOverviewProps = { visitedIds: readonly string[]; onOpenKind: (kind: FeatureKind) => void };

export function MapOverview({ visitedIds, onOpenKind }: MapOverviewProps): ReactElement {
  const { isWide, isLandscape, isLargeText } = useLayout();
  const readAloud = useReadAloud([messages.title, messages.hint], { isRequestOnly: visitedIds.length > 0 });
  const entries = FEATURE_KINDS.map((kind) => {
    const features = getFeaturesOfKind(kind);
    const visitedCount = features.filter(({ id }) => visitedIds.includes(id)).length;
    return {
      asset: KIND_APPEARANCES[kind].imageAsset,
      title: messages.kinds[kind],
      detail: messages.visitedCount(visitedCount, features.length),
      onPress: () => onOpenKind(kind),
    };
  });
  return (
    <>
      <PanelHeading title={messages.title} detail={messages.hint} readAloud={readAloud} />
      {isWide && !isLargeText ? (
        <Grid columnCount={isLandscape ? 1 : entries.length}>
          {entries.map((entry) => (
            <PictureTile
              key={entry.title}
              {...entry}
              surface="raised"
              aspectRatio={TILE_ASPECT_RATIOS[isLandscape ? 'landscape' : 'upright']}
            />
          ))}
        </Grid>
      ) : (
        <FlushListGroup>
          {entries.map(({ asset, ...row }) => (
            <ListRow key={row.title} {...row} leading={<RowThumbnail asset={asset} />} />
          ))}
        </FlushListGroup>
      )}
    </>
  );
}
