import { ListRow, Row, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { RowThumbnail } from '../../../components/LessonLink';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { PanelList } from '../../../components/scene/PanelList';
import { useNow } from '../../../platform/useNow';
import { FeedStatus } from '../../feeds/FeedStatus';
import type { FeedState } from '../../feeds/useFeed';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { describeDistance, describeSize, formatApproachDay, formatVisitorCount } from '../approach-text.rules';
import { asteroidsMessages as messages } from '../asteroids.messages';
import { getRockAsset } from '../asteroids.rules';
import type { CloseApproach } from '../asteroids.types';

type ApproachListProps = {
  approaches: readonly CloseApproach[];
  status: FeedState<unknown>['status'];
  fetchedAt: string;
  onSelect: (approachId: string) => void;
};

export function ApproachList({ approaches, status, fetchedAt, onSelect }: ApproachListProps): ReactElement {
  const now = useNow();
  const isEmpty = approaches.length === 0;
  const title = isEmpty ? messages.emptyTitle : formatVisitorCount(approaches.length, fetchedAt, now);
  const detail = isEmpty ? messages.emptyText : messages.introduction;
  const readAloud = useReadAloud([title, detail]);
  const rows = approaches.map((approach) => (
    <ListRow
      key={approach.id}
      leading={<RowThumbnail asset={getRockAsset(approach)} />}
      title={approach.name}
      detail={`${describeSize(approach)}\n${formatApproachDay(approach, now)} · ${describeDistance(approach)}`}
      onPress={() => onSelect(approach.id)}
    />
  ));

  return (
    <>
      <Row gap="x2" justify="space-between" isWrapping>
        <Text variant="captionStrong" color="primary">
          {messages.title}
        </Text>
        <FeedStatus feed={{ status, fetchedAt }} />
      </Row>
      <PanelHeading title={title} detail={detail} readAloud={readAloud} />
      <PanelList>{rows}</PanelList>
    </>
  );
}
