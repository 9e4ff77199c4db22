import type { ReactElement } from 'react';

import type { StackScreen } from '@/app/routes';
import { ScrollColumns } from '@/components/layout/ScrollColumns';
import { ListPreview } from '@/components/paste/ListPreview';
import { GuardedScreen } from '@/components/pin/Guarded';
import { ClassField } from '@/components/players/ClassField';
import { Notice } from '@/components/shared/Notice';
import { UnsavedQuestion } from '@/components/shared/UnsavedQuestion';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/components/ui/Toast';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePastedList } from '@/hooks/usePastedList';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { MAX_LINE_LENGTH, MAX_LIST_LINES } from '@/rules/class-list/read';
import { classesAmong } from '@/rules/class-names';
import { fitOnDevice, MAX_CLASSES, MAX_PLAYERS } from '@/rules/players';

const LIMITS = { maxLines: MAX_LIST_LINES, maxLength: MAX_LINE_LENGTH };

export function PasteClassScreen({ navigation }: StackScreen<'PasteClass'>): ReactElement {
  const { t } = useWords();
  const { players } = useServices();
  const toast = useToast();
  const list = usePastedList();
  const { refusal, preview } = list;
  const ticked = preview.rows.filter((row) => row.ticked);
  const count = ticked.length;
  const fits = fitOnDevice([...useAllPlayers(), ...ticked.filter(({ known }) => !known)]);
  const noRoom = fits
    ? undefined
    : t('fault.noRoom', { players: MAX_PLAYERS, classes: MAX_CLASSES });
  const guard = useLeaveGuard(count > 0);

  function addLabel(): string {
    const [name, ...otherClasses] = classesAmong(ticked);
    if (count === 0) return t('paste.nobody');
    if (otherClasses.length > 0) return t('paste.add', { count });
    return name ? t('paste.addTo', { count, name }) : t('paste.addWithoutClass', { count });
  }

  function add(): void {
    players.add(ticked);
    toast({ message: t('paste.added', { count }) });
    guard.leave();
  }

  const fields = (
    <>
      <TextField
        autoFocus
        multiline
        autoCapitalize="none"
        label={t('paste.list')}
        placeholder={t('paste.placeholder')}
        value={list.text}
        error={refusal ? t(`paste.refused.${refusal.refused}`, { ...refusal, ...LIMITS }) : noRoom}
        onChangeText={list.setText}
        testID="paste-text"
      />
      <ClassField
        label={t('players.class')}
        value={list.typedClass}
        onChangeText={list.setTypedClass}
        testID="paste-class"
      />
    </>
  );

  return (
    <>
      <GuardedScreen
        title={t('paste.title')}
        subtitle={t('paste.subtitle')}
        onBack={navigation.goBack}
        footer={
          <Button
            variant="solid"
            label={addLabel()}
            disabled={count === 0 || !fits}
            onPress={add}
            testID="paste-add"
            className="grow"
          />
        }
      >
        <ScrollColumns
          first={fields}
          second={
            list.columns.length > 0 ? (
              <ListPreview list={list} />
            ) : (
              <Notice message={t('paste.help')} />
            )
          }
        />
      </GuardedScreen>
      <UnsavedQuestion guard={guard} />
    </>
  );
}
