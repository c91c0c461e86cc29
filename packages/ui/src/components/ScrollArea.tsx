import type { ReactElement, Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

/** A scroll view that a hardware keyboard can focus, and whose controls take a tap while the on-screen one is open. */
export function ScrollArea(props: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />;
}
