import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TextRoom } from '@/components/layout/TextRoom';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useClassInView } from '@/hooks/useClasses';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import { NO_CLASS } from '@/rules/class-names';
import type { ScorerType } from '@/rules/scorers';
import type { ZoneConfig } from '@/rules/zones';

interface ZoneSaveButtonsProps {
  scorer: ScorerType;
  readDraft: () => ZoneConfig;
  onSaved: () => void;
}

/** One Save, until another class has settings of its own that it would replace. */
export function ZoneSaveButtons({
  scorer,
  readDraft,
  onSaved,
}: ZoneSaveButtonsProps): ReactElement {
  const { t } = useWords();
  const { classes } = useServices();
  const toast = useToast();
  const { className, classes: withPupils } = useClassInView();
  const anotherHasItsOwn = useStore(classes.state).some(
    ({ id, drills }) => id !== className && withPupils.includes(id) && drills[scorer],
  );
  const ownLabel =
    className === NO_CLASS ? t('zones.saveDefault') : t('zones.saveFor', { name: className });

  function save(reach: 'thisClass' | 'allClasses'): void {
    classes.saveZones(className, readDraft(), reach);
    toast({ message: t('zones.saved') });
    onSaved();
  }

  return (
    <>
      {anotherHasItsOwn && (
        <TextRoom atLeast={108}>
          <Button
            label={t('zones.saveForAll')}
            onPress={() => save('allClasses')}
            testID="zones-save-all"
          />
        </TextRoom>
      )}
      <TextRoom atLeast={108}>
        <Button
          variant="solid"
          label={anotherHasItsOwn ? ownLabel : t('action.save')}
          onPress={() => save(anotherHasItsOwn ? 'thisClass' : 'allClasses')}
          testID="zones-save"
        />
      </TextRoom>
    </>
  );
}
