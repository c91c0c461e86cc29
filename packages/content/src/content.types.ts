import type { z } from 'zod/v3';
import type { CATEGORIES, DISCOVERY_TOPICS, HANDS_ON_IDS, PROGRESS_METRICS } from './content.constants';
import type {
  achievementSchema,
  courseSchema,
  dailyContentSchema,
  glossaryEntrySchema,
  lessonSchema,
  questionSchema,
  starCardSchema,
} from './content.schema';

export type Category = (typeof CATEGORIES)[number];
export type DiscoveryTopic = (typeof DISCOVERY_TOPICS)[number];
export type HandsOnId = (typeof HANDS_ON_IDS)[number];
export type ProgressMetric = (typeof PROGRESS_METRICS)[number];

export type Achievement = z.infer<typeof achievementSchema>;
export type Course = z.infer<typeof courseSchema>;
export type DailyContent = z.infer<typeof dailyContentSchema>;
export type GlossaryEntry = z.infer<typeof glossaryEntrySchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type LessonPage = Lesson['pages'][number];
export type Question = z.infer<typeof questionSchema>;
export type StarCard = z.infer<typeof starCardSchema>;

/** What lists show of a lesson, available without loading its pages. */
export type LessonSummary = Omit<Lesson, 'pages' | 'goDeeper' | 'sources'> & { pageCount: number };
