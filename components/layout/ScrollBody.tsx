import type { ReactElement, ReactNode } from 'react';

import { FormScrollView } from '@/components/ui/FormScrollView';

export function ScrollBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <FormScrollView
      className="flex-1"
      contentContainerClassName="w-full max-w-page grow gap-3 self-center px-4 pb-6 pt-1"
    >
      {children}
    </FormScrollView>
  );
}
