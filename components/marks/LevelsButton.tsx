import { useState, type ReactElement } from 'react';

import { MenuSheet, type MenuItem } from '@/components/shared/MoreMenu';
import { Button } from '@/components/ui/Button';
import { useDrillsOf } from '@/hooks/useClasses';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { SCORER_TYPES } from '@/rules/scorers';

import { ThresholdsForm } from './ThresholdsForm';

interface LevelsMenuProps {
  className: string;
  onClose: () => void;
}

function LevelsMenu({ className, onClose }: LevelsMenuProps): ReactElement {
  const { t, format } = useWords();
  const drillOf = useDrillsOf(className);
  // Held here, because a menu's dialog is taken down while the app is locked.
  const [draft, setDraft] = useState<string[]>();
  const items = SCORER_TYPES.map((scorer): MenuItem => ({
    id: `levels-${scorer}`,
    icon: 'tune',
    label: t(`scorer.${scorer}.name`),
    detail: drillOf(scorer).thresholds?.map(format.percent).join(' · ') ?? t('levels.notSet'),
    dialog: (close) => (
      <ThresholdsForm
        className={className}
        scorer={scorer}
        draft={draft}
        onType={setDraft}
        onClose={close}
      />
    ),
  }));
  return (
    <MenuSheet title={joinDetails(t('levels.title'), className)} items={items} onClose={onClose} />
  );
}

/** Leads to each scorer's thresholds for a class. */
export function LevelsButton({ className }: { className: string }): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label={t('levels.title')} onPress={() => setOpen(true)} testID="levels" />
      {open && <LevelsMenu className={className} onClose={() => setOpen(false)} />}
    </>
  );
}
