import { useState, type ReactElement } from 'react';

import { PlayerTiles } from '@/components/players/PlayerTiles';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Hint } from '@/components/ui/Text';
import { usePupilsOf } from '@/hooks/useClasses';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { rankedBy } from '@/rules/collections';
import { TABLE_SIZE } from '@/rules/rotation';

interface TableSheetProps {
  className: string;
  table: readonly string[];
  onSaved: () => void;
  onClose: () => void;
}

/** Chooses the pupils who share this device. With nobody ticked, there is no table. */
export function TableSheet({ className, table, onSaved, onClose }: TableSheetProps): ReactElement {
  const { t } = useWords();
  const { classes } = useServices();
  const pupils = usePupilsOf(className);
  // Those already at the table come first, so that an absent one is found without scrolling.
  const offered = rankedBy(pupils, ({ id }) => [table.includes(id) ? 0 : 1]);
  const [ids, setIds] = useState(table);
  const isTable = ids.length >= TABLE_SIZE.min && ids.length <= TABLE_SIZE.max;
  const removes = ids.length === 0 && table.length > 0;
  const otherLabel = removes ? t('setup.table.remove') : t('setup.table.size', TABLE_SIZE);

  function save(): void {
    classes.saveTable(className, ids);
    onSaved();
    onClose();
  }

  return (
    <Sheet
      title={t('setup.table.title')}
      onClose={onClose}
      footer={
        <Button
          variant="solid"
          label={isTable ? t('setup.table.save', { total: ids.length }) : otherLabel}
          disabled={!isTable && !removes}
          onPress={save}
          testID="my-table-save"
        />
      }
    >
      <Hint>{t('setup.table.hint')}</Hint>
      <PlayerTiles
        several
        players={offered}
        chosenIds={ids}
        onPress={({ id }) =>
          setIds(ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id])
        }
        tileTestID="table-pupil"
      />
    </Sheet>
  );
}
