import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';

interface ScrollBodyProps {
  /** Keeps a readable measure on a tablet, rather than making room for columns. */
  reading?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScrollBody({ reading, ref, children }: ScrollBodyProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName={`w-full grow gap-2 self-center px-4 pb-6 pt-3 ${reading ? 'max-w-reading' : 'max-w-page'}`}
    >
      {children}
    </ScrollView>
  );
}
