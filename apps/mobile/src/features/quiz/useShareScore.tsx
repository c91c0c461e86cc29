import { useImageExport } from '../../components/image-export/useImageExport';
import { useExclusiveTask } from '../../components/useExclusiveTask';
import { useServices } from '../../platform/useServices';
import { useParentGate } from '../parent-gate/useParentGate';
import { ScoreCard, type SharedScore } from './components/ScoreCard';
import { quizMessages as messages } from './quiz.messages';

const IMAGE_PIXEL_WIDTH = 1200;

export function useShareScore(score: SharedScore): { isSharing: boolean; onShare: () => Promise<void> } {
  const { shareSheet } = useServices();
  const passParentGate = useParentGate();
  const exportImage = useImageExport();
  const { runningTask, runTask } = useExclusiveTask({ share: messages.shareFailed });

  async function shareScore(): Promise<void> {
    const uri = await exportImage({
      format: 'png-file',
      pixelWidth: IMAGE_PIXEL_WIDTH,
      pictureCount: 1,
      renderContent: (width, onDisplay) => <ScoreCard {...score} width={width} onDisplay={onDisplay} />,
    });
    await shareSheet.shareImage(uri);
  }

  async function onShare(): Promise<void> {
    if (await passParentGate()) await runTask('share', shareScore);
  }

  return { isSharing: runningTask !== null, onShare };
}
