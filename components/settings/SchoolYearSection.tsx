import { useState, type ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { CardRow } from '@/components/shared/CardRow';
import { dotted } from '@/components/shared/dotted';
import { ShowMore } from '@/components/shared/ShowMore';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Hint } from '@/components/ui/Text';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import { classNames, sortedByName } from '@/rules/players';
import type { Erasure } from '@/services/school-year';

import { EraseDialog, type EraseRequest } from './EraseDialog';
import { RenameClassForm } from './RenameClassForm';

export function SchoolYearSection(): ReactElement {
  const { t } = useWords();
  const players = useAllPlayers();
  const classes = classNames(players);
  const [renaming, setRenaming] = useState<string>();
  const [erasing, setErasing] = useState<EraseRequest>();

  const eraseButton = (name: string, erasure: Erasure): ReactElement => (
    <IconButton
      icon="delete-forever"
      label={t('erase.named', { name })}
      onPress={() => setErasing({ title: t('erase.question', { name }), erasure })}
    />
  );

  return (
    <Section title={t('classes.title')}>
      <Hint>{t('classes.hint')}</Hint>
      <ShowMore items={classes} step={12}>
        {(shown) =>
          shown.map((name) => (
            <CardRow
              key={name}
              title={name}
              subtitle={t('count.players', {
                count: players.filter(({ className }) => className === name).length,
              })}
              buttons={
                <>
                  <IconButton
                    icon="edit"
                    label={t('classes.rename', { name })}
                    onPress={() => setRenaming(name)}
                  />
                  {eraseButton(name, { of: 'class', className: name })}
                </>
              }
            />
          ))
        }
      </ShowMore>
      <ShowMore items={sortedByName(players.filter(({ deleted }) => deleted))} step={6}>
        {(shown) =>
          shown.map(({ id, name, className }) => (
            <CardRow
              key={id}
              title={name}
              subtitle={dotted(t('players.deletedMark'), className)}
              buttons={eraseButton(name, { of: 'player', playerId: id })}
            />
          ))
        }
      </ShowMore>
      <Button
        variant="caution"
        icon="delete-forever"
        label={t('erase.everything')}
        onPress={() =>
          setErasing({ title: t('erase.everythingQuestion'), erasure: { of: 'everything' } })
        }
      />
      {renaming !== undefined && (
        <RenameClassForm
          current={renaming}
          classes={classes}
          onClose={() => setRenaming(undefined)}
        />
      )}
      {erasing && <EraseDialog {...erasing} onClose={() => setErasing(undefined)} />}
    </Section>
  );
}
