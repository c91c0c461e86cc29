import {
  Button,
  DoubleTapGuard,
  Entrance,
  IconButton,
  ListGroup,
  ListRow,
  Row,
  Stack,
  Text,
  useAnnouncement,
  useLayout,
} from '@orbitling/ui';
import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { MagnifyingGlassPlusIcon } from 'phosphor-react-native/src/icons/MagnifyingGlassPlus';
import { useState, type ReactElement } from 'react';
import { PictureScreen } from '../../../components/PictureScreen';
import { StepHeader } from '../../../components/StepHeader';
import { HandsOnCanvas } from '../../hands-on/HandsOnCanvas';
import { HandsOnControls } from '../../hands-on/HandsOnControls';
import { useHandsOn } from '../../hands-on/useHandsOn';
import { ReadAloudButton } from '../../read-aloud/ReadAloudButton';
import { useReadAloud } from '../../read-aloud/useReadAloud';
import { learnMessages as messages } from '../learn.messages';
import type { LessonModel } from '../useLesson';
import { GlossarySheet } from './GlossarySheet';
import { GoDeeperSheet } from './GoDeeperSheet';
import { PageAside } from './PageAside';
import { PagePicture } from './PagePicture';
import { PageSwipe } from './PageSwipe';
import { PageText } from './PageText';
import { PictureLegend } from './PictureLegend';

const TEXT_PART_INDEX = 1;

export function LessonReader({ model }: { model: LessonModel }): ReactElement {
  const { lesson, page, pageIndex, isLastPage, onTurnPage } = model;
  const { isShort, isLargeText } = useLayout();
  const [openTerm, setOpenTerm] = useState<string | null>(null);
  const [isGoDeeperOpen, setIsGoDeeperOpen] = useState(false);
  const handsOn = useHandsOn(page.handsOnId);
  const readAloud = useReadAloud(page.aside ? [page.title, page.text, page.aside.text] : [page.title, page.text]);
  const spokenIndex = readAloud.position?.partIndex === TEXT_PART_INDEX ? readAloud.position.characterIndex : null;
  const pageLabel = messages.pageProgress(pageIndex + 1, lesson.pages.length);
  useAnnouncement(`${pageLabel}. ${page.title}`);

  function stopReading(): void {
    if (readAloud.isSpeaking) readAloud.onToggle();
  }

  function onOpenTerm(term: string): void {
    stopReading();
    setOpenTerm(term);
  }

  function onOpenGoDeeper(): void {
    stopReading();
    setIsGoDeeperOpen(true);
  }

  const header = (
    <StepHeader fraction={(pageIndex + 1) / lesson.pages.length} label={pageLabel}>
      <ReadAloudButton readAloud={readAloud} />
    </StepHeader>
  );
  const footer = (
    <Row>
      <IconButton
        shape="square"
        icon={ArrowLeftIcon}
        label={messages.previousPage}
        isDisabled={pageIndex === 0}
        onPress={() => onTurnPage(-1)}
      />
      <Stack isFlexible>
        {isLastPage ? (
          <Button icon={CheckCircleIcon} label={messages.markRead} onPress={model.onMarkRead} />
        ) : (
          <Button label={messages.nextPage} onPress={() => onTurnPage(1)} />
        )}
      </Stack>
      <DoubleTapGuard key={pageIndex} />
    </Row>
  );

  return (
    <>
      <PageSwipe isEnabled={!handsOn} onTurnPage={onTurnPage}>
        <PictureScreen
          contentKey={pageIndex}
          header={header}
          footer={footer}
          renderPicture={(size) =>
            handsOn ? <HandsOnCanvas model={handsOn} size={size} /> : <PagePicture page={page} size={size} />
          }
        >
          {handsOn && <HandsOnControls model={handsOn} isPageSpeaking={readAloud.isSpeaking} />}
          {!handsOn && isLargeText && page.labels && <PictureLegend labels={page.labels} />}
          <Entrance>
            <Stack gap={isShort ? 'x0_5' : 'x2'}>
              <Text variant={isShort ? 'heading' : 'title'} role="heading">
                {page.title}
              </Text>
              <PageText page={page} spokenIndex={spokenIndex} onOpenTerm={onOpenTerm} />
            </Stack>
          </Entrance>
          {page.aside && <PageAside {...page.aside} />}
          {isLastPage && (
            <ListGroup>
              <ListRow
                icon={MagnifyingGlassPlusIcon}
                iconColor="cyan"
                title={messages.goDeeper}
                detail={messages.goDeeperDetail}
                onPress={onOpenGoDeeper}
              />
            </ListGroup>
          )}
        </PictureScreen>
      </PageSwipe>
      {openTerm !== null && <GlossarySheet phrase={openTerm} onClose={() => setOpenTerm(null)} />}
      {isGoDeeperOpen && <GoDeeperSheet lesson={lesson} onClose={() => setIsGoDeeperOpen(false)} />}
    </>
  );
}
