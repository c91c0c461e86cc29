import type { CategoryFilter, Question } from '@orbitling/content';
import type { NetworkInfo } from '../../platform/network-info.types';
import type { ServiceDiscovery } from '../../platform/service-discovery.types';
import type { Services } from '../../platform/services.types';

/** What hosting and joining need from a device. */
export type GameServices = Pick<Services, 'clock' | 'randomSource' | 'tcpTransport'> & {
  networkInfo: Pick<NetworkInfo, 'getIpAddress'>;
  serviceDiscovery: Pick<ServiceDiscovery, 'publishService' | 'scanServices'>;
};

/** `questionCount` is per player. */
export type MatchSettings = { topic: CategoryFilter; questionCount: number };

/** One run from the first question to the podium. The choices of `questions` are already shuffled. */
export type Match = MatchSettings & {
  id: string;
  questions: Question[];
  /** The ids of `questions` and of the questions of earlier matches with the same players. */
  seenIds: string[];
};

export type RevealedQuestion = Pick<Question, 'choices' | 'choiceImageAssets' | 'correctIndex' | 'explanation'>;

export type PlayerIdentity = { name: string; avatarId: number };

export type Player = PlayerIdentity & {
  id: string;
  isAway: boolean;
  /** One entry for each question that has been revealed. */
  points: number[];
};
