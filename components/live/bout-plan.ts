import { useShallow } from 'zustand/react/shallow';

import { useBout } from '@/hooks/useBout';
import type { Bout } from '@/rules/bout';
import { conditionsOf, type Conditions } from '@/rules/session';

/** The part of a bout that no ball and no second changes. */
export type BoutPlan = Conditions & Pick<Bout, 'sides' | 'endsSwapped'>;

export function useBoutPlan(): BoutPlan | undefined {
  return useBout(
    useShallow((bout: Bout) => ({
      ...conditionsOf(bout),
      sides: bout.sides,
      endsSwapped: bout.endsSwapped,
    })),
  );
}
