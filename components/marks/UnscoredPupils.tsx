import { useState, type ReactNode } from 'react';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Icon } from '@/components/ui/Icon';
import type { Player } from '@/rules/players';

interface UnscoredPupilsProps {
  title: string;
  pupils: readonly Player[];
}

/** Pupils with no mark, folded into one line that opens to name them. */
export function UnscoredPupils({ title, pupils }: UnscoredPupilsProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    pupils.length > 0 && (
      <RowGroup>
        <Row
          tone="muted"
          title={title}
          subtitle={open ? pupils.map(({ name }) => name).join('\n') : undefined}
          trailing={<Icon name={open ? 'expand-less' : 'expand-more'} />}
          onPress={() => setOpen(!open)}
          testID="unscored"
        />
      </RowGroup>
    )
  );
}
