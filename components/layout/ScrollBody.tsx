import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

import { FormScrollView } from '@/components/ui/FormScrollView';

export function ScrollBody(
  props: Pick<ScrollViewProps, 'children' | 'stickyHeaderIndices'>,
): ReactElement {
  return (
    <FormScrollView
      className="flex-1"
      contentContainerClassName="w-full max-w-page grow gap-3 self-center px-4 pb-6 pt-1"
      {...props}
    />
  );
}
