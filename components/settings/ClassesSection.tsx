import { useState, type ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { MoreMenu, type MenuItem } from '@/components/shared/MoreMenu';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { ShowMore } from '@/components/shared/ShowMore';
import { Icon } from '@/components/ui/Icon';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import { classesAmong, classOf, NO_CLASS } from '@/rules/class-names';

import { EraseDialog } from './EraseDialog';
import { RenameClassForm } from './RenameClassForm';

function ClassRow({ className }: { className: string }): ReactElement {
  const { t, say } = useWords();
  const count = useAllPlayers().filter(
    (player) => classOf(player) === className && !player.deleted,
  ).length;
  const name = say.className(className);
  const isClass = className !== NO_CLASS;
  const renaming = isClass ? t('classes.rename', { name }) : t('classes.giveOne');
  const erasing = isClass ? t('erase.question', { name }) : t('erase.classlessQuestion');
  const items: MenuItem[] = [
    {
      id: 'rename-class',
      icon: 'edit',
      label: renaming,
      dialog: (close) => <RenameClassForm title={renaming} current={className} onClose={close} />,
    },
    {
      id: 'erase-class',
      icon: 'delete-forever',
      label: t('erase.forGood'),
      destructive: true,
      dialog: (close) => (
        <EraseDialog title={erasing} erasure={{ of: 'class', className }} onClose={close} />
      ),
    },
  ];
  return (
    <Row
      title={name}
      subtitle={t('count.players', { count })}
      aside={<MoreMenu title={name} items={items} />}
      testID="class-row"
    />
  );
}

/** Renames, merges and erases classes, as at the start of a school year. */
export function ClassesSection(): ReactElement {
  const { t } = useWords();
  const classes = classesAmong(useAllPlayers());
  const [erasingAll, setErasingAll] = useState(false);
  return (
    <Section title={t('classes.title')}>
      <ShowMore items={classes} step={12}>
        {(shown) => (
          <RowGroup>
            {shown.map((className) => (
              <ClassRow key={className} className={className} />
            ))}
            <Row
              tone="danger"
              leading={<Icon name="delete-forever" tone="danger" />}
              title={t('erase.everything')}
              onPress={() => setErasingAll(true)}
              testID="erase-everything"
            />
          </RowGroup>
        )}
      </ShowMore>
      {erasingAll && (
        <EraseDialog
          title={t('erase.everythingQuestion')}
          erasure={{ of: 'everything' }}
          onClose={() => setErasingAll(false)}
        />
      )}
    </Section>
  );
}
