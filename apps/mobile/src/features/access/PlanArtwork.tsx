import type { ReactElement } from 'react';
import { Illustration } from '../../components/Illustration';
import type { Plan } from '../../platform/billing.types';

const PLAN_ASSETS: Record<Plan, string> = {
  monthly: 'objects/moon',
  yearly: 'objects/earth',
  lifetime: 'objects/galaxy',
};

export function PlanArtwork({ plan, size }: { plan: Plan; size: number }): ReactElement {
  return <Illustration asset={PLAN_ASSETS[plan]} size={size} />;
}
