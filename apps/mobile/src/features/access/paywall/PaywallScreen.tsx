import type { ReactElement } from 'react';
import type { ScreenProps } from '../../../platform/navigation.types';
import { Paywall } from './Paywall';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactElement {
  return <Paywall onContinue={navigation.goBack} />;
}
