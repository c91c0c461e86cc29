import { COURSES } from '@orbitling/content';
import type { Plan } from '../../../platform/billing.types';
import { STORE } from '../access.constants';

const LESSON_COUNT = COURSES.flatMap(({ lessonIds }) => lessonIds).length;

type PlanMessages = { detail: string; period: string; action: string; terms: (price: string) => string };

function describeRenewalTerms(price: string, period: string): string {
  return `${price} today, then every ${period}. Renews automatically unless you cancel at least 24 hours before.`;
}

export const PLAN_MESSAGES: Record<Plan, PlanMessages> = {
  monthly: {
    detail: 'Cancel anytime',
    period: 'a month',
    action: 'Subscribe monthly',
    terms: (price) => describeRenewalTerms(price, 'month'),
  },
  yearly: {
    detail: 'Once around the Sun',
    period: 'a year',
    action: 'Subscribe yearly',
    terms: (price) => describeRenewalTerms(price, 'year'),
  },
  lifetime: {
    detail: 'Yours to keep',
    period: 'once',
    action: 'Buy lifetime',
    terms: (price) => `One payment of ${price} today. It is not a subscription, and it never renews.`,
  },
};

export const paywallMessages = {
  header: 'For grown-ups',
  title: 'Explore together',
  plans: 'Plans',
  terms: 'Terms',
  loadingPrices: 'Loading prices',
  subscriberNote: `Lifetime doesn't cancel your subscription. Cancel it in ${STORE.name} after you buy.`,
  benefitsTitle: 'Every plan includes',
  summary: `All ${LESSON_COUNT} lessons, every lab, every learner`,
  benefits: {
    courses: { title: `${COURSES.length} illustrated courses`, detail: 'Quizzes that adapt, exams and certificates' },
    explore: { title: 'Everything in Explore', detail: 'Rocket Lab, the night sky and more' },
    privacy: { title: 'No ads, no accounts', detail: 'Works offline and collects no data' },
    familySharing: { title: 'Family Sharing', detail: 'One purchase for your Apple family group' },
  },
  successTitle: 'Everything is open',
  successText: 'Thank you for supporting Orbitling.',
  continue: 'Keep exploring',
};
