import { useState, type ReactElement } from 'react';

import { MenuSheet, type MenuItem } from '@/components/shared/MoreMenu';
import { Button } from '@/components/ui/Button';
import { useDrillsOf } from '@/hooks/useClasses';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { SCORER_TYPES } from '@/rules/scorers';

import { ThresholdsForm } from './ThresholdsForm';

/** Leads to each scorer's thresholds for a class. */
export function LevelsButton({ className }: { className: string }): ReactElement {
  const { t, format } = useWords();
  const drillOf = useDrillsOf(className);
  const [open, setOpen] = useState(false);
  const items = SCORER_TYPES.map((scorer): MenuItem => ({
    id: `levels-${scorer}`,
    icon: 'tune',
    label: t(`scorer.${scorer}.name`),
    detail: drillOf(scorer).thresholds?.map(format.percent).join(' · ') ?? t('levels.notSet'),
    dialog: (close) => <ThresholdsForm className={className} scorer={scorer} onClose={close} />,
  }));
  return (
    <>
      <Button label={t('levels.title')} onPress={() => setOpen(true)} testID="levels" />
      {open && (
        <MenuSheet
          title={joinDetails(t('levels.title'), className)}
          items={items}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
