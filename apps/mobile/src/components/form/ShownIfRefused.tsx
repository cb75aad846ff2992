import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useReveal } from '../layout/ScrollArea';
import { useFirstRefusal } from './useFirstRefusal';

/** Scrolls to a control that can't take the focus, when a submit is refused first of all for it. */
export function ShownIfRefused({ error, children }: PropsWithChildren<{ error: string | undefined }>) {
  const [part, reveal] = useReveal();
  useFirstRefusal(error, reveal);
  return (
    <View ref={part} collapsable={false}>
      {children}
    </View>
  );
}
