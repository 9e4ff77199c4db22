import type { ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { Misses } from '@/components/results/Misses';
import { PlacementGrid } from '@/components/table/PlacementGrid';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { sumPlacements } from '@/rules/placement';
import type { Group } from '@/rules/progress';

/** Where the balls of a whole group of sessions went. */
export function UnitPlacement({ group }: { group: Group }): ReactElement {
  const { t, say } = useWords();
  const placement = sumPlacements(group.sessions.map((session) => session.placement));
  return (
    <Section title={t('progress.placement')}>
      <Hint>{`${t('count.sessions', { count: group.sessions.length })} · ${say.format(group)}`}</Hint>
      <PlacementGrid placement={placement} />
      <Misses placement={placement} />
    </Section>
  );
}
