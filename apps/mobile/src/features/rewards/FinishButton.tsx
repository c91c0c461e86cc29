import { Button } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { commonMessages } from '../../components/common.messages';
import { useAppNavigation } from '../../platform/useAppNavigation';

/** The primary button of a screen that ends an activity. */
export function FinishButton(): ReactElement {
  const navigation = useAppNavigation();
  return <Button label={commonMessages.done} onPress={navigation.goBack} />;
}
