import { colors, Grid, PressableSurface, radii, spacing, Text, useLayout } from '@orbitling/ui';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FlushListGroup } from '../../../components/FlushListGroup';
import { Illustration } from '../../../components/Illustration';
import { LessonLink } from '../../../components/LessonLink';
import { PanelHeading } from '../../../components/scene/PanelHeading';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { BODIES } from '../bodies.constants';
import { solarSystemMessages as messages } from '../solar-system.messages';
import type { Body, BodyId } from '../solar-system.types';

type BodyTileProps = { body: Body; isVisited: boolean; onPress: () => void };

function BodyTile({ body, isVisited, onPress }: BodyTileProps): ReactElement {
  const { isCompact } = useLayout();
  return (
    <PressableSurface surface="raised" onPress={onPress} style={styles.tile}>
      <Illustration asset={body.imageAsset} size={isCompact ? 40 : 56} />
      <Text variant="captionStrong" align="center">
        {body.name}
      </Text>
      {isVisited && (
        <View style={styles.visitedMark}>
          <CheckCircleIcon size={18} weight="fill" color={colors.foreground.success} />
        </View>
      )}
    </PressableSurface>
  );
}

type BodyPickerProps = { visitedIds: readonly string[]; onSelectBody: (bodyId: BodyId) => void };

/** The panel's content while no body is selected. */
export function BodyPicker({ visitedIds, onSelectBody }: BodyPickerProps): ReactElement {
  const { isLandscape, isCompact } = useLayout();
  const readAloud = useReadAloud([messages.title, messages.hint], { isRequestOnly: visitedIds.length > 0 });
  const tiles = BODIES.map((body) => (
    <BodyTile
      key={body.id}
      body={body}
      isVisited={visitedIds.includes(body.id)}
      onPress={() => onSelectBody(body.id)}
    />
  ));
  return (
    <>
      {!isCompact && (
        <PanelHeading
          title={messages.title}
          detail={messages.progress(visitedIds.length, BODIES.length)}
          readAloud={readAloud}
        />
      )}
      {isLandscape ? (
        <>
          <Grid columnCount={3} gap="x2">
            {tiles}
          </Grid>
          <FlushListGroup>
            <LessonLink lessonId="solar-system-tour" />
          </FlushListGroup>
        </>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {tiles}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.screenEdge },
  stripContent: { gap: spacing.x2, paddingHorizontal: spacing.screenEdge },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.x1,
    minWidth: 74,
    padding: spacing.x2,
    borderRadius: radii.button,
  },
  visitedMark: { position: 'absolute', top: spacing.x1, right: spacing.x1 },
});
