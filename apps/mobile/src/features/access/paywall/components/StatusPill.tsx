import { Pill } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { useEntitlementSummary } from '../../useEntitlementSummary';

export function StatusPill(): ReactElement {
  const { title, detail } = useEntitlementSummary();
  return <Pill size="small" color="cyan" text={`${title} · ${detail}`} />;
}
