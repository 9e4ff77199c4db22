import { useMemo, useState, type ReactElement } from 'react';

import type { StackScreen } from '@/app/routes';
import { Columns } from '@/components/layout/Columns';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { GuardedScreen } from '@/components/pin/Guarded';
import { ListPreview } from '@/components/players/ListPreview';
import { Notice } from '@/components/shared/Notice';
import { UnsavedQuestion } from '@/components/shared/UnsavedQuestion';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { useBusyAction } from '@/hooks/useBusyAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useAllPlayers } from '@/hooks/usePlayers';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';
import { MAX_LIST_LINES, previewClassList } from '@/rules/class-list/preview';
import { classFault, MAX_CLASS_LENGTH, MAX_PLAYERS } from '@/rules/players';

export function PasteClassScreen({ navigation }: StackScreen<'PasteClass'>): ReactElement {
  const { t } = useWords();
  const { players } = useServices();
  const known = useAllPlayers();
  const [pinHint, setPinHint] = useSetting('pinHint');
  const [text, setText] = useState('');
  const [className, setClassName] = useState('');
  const [, run] = useBusyAction();
  const preview = useMemo(() => previewClassList(text, className, known), [text, className, known]);
  const lines = preview.refused ? [] : preview.lines;
  const newcomers = lines.filter(({ status }) => status === 'new');
  const fits = players.hasRoomFor(newcomers.length);
  const noRoom = fits ? undefined : t('fault.noRoom', { max: MAX_PLAYERS });
  const guard = useLeaveGuard(newcomers.length > 0);

  function add(): void {
    players.add(newcomers);
    if (pinHint === 'notYet') setPinHint('due');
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
        value={text}
        error={preview.refused ? t('paste.tooLong', { max: MAX_LIST_LINES }) : noRoom}
        onChangeText={setText}
        testID="paste-text"
      />
      <TextField
        autoCapitalize="characters"
        label={t('paste.class')}
        value={className}
        error={classFault(className) && t('fault.tooLong', { max: MAX_CLASS_LENGTH })}
        onChangeText={setClassName}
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
            label={
              newcomers.length > 0 ? t('paste.add', { count: newcomers.length }) : t('paste.nobody')
            }
            disabled={newcomers.length === 0 || !fits}
            onPress={() => run(add)}
            testID="paste-add"
            className="grow"
          />
        }
      >
        <ScrollBody>
          <Columns
            first={fields}
            second={
              lines.length > 0 ? (
                <ListPreview lines={lines} />
              ) : (
                <Notice message={t('paste.help')} />
              )
            }
          />
        </ScrollBody>
      </GuardedScreen>
      <UnsavedQuestion guard={guard} />
    </>
  );
}
