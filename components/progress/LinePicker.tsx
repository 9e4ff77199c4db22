import type { ReactElement } from 'react';

import { Picker } from '@/components/shared/Picker';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { Line } from '@/rules/progress';
import type { ScorerType } from '@/rules/scorers';

interface LinePickerProps {
  scorer: ScorerType;
  lines: readonly Line[];
  chosen: Line;
  onChoose: (key: string) => void;
}

/** The one control for which figure is followed, over which group of sessions. */
export function LinePicker({ scorer, lines, chosen, onChoose }: LinePickerProps): ReactElement {
  const { t, say } = useWords();
  return (
    <Picker
      subject="line"
      variant="link"
      title={t('progress.line')}
      options={lines}
      chosen={chosen}
      nameOf={({ metric, limit }) => joinDetails(say.metric(scorer, metric), say.length(limit))}
      detailOf={({ mode, sessions }) =>
        joinDetails(t('count.sessions', { count: sessions.length }), t(`mode.${mode}`))
      }
      onChoose={({ key }) => onChoose(key)}
      className="-ml-2.5"
    />
  );
}
