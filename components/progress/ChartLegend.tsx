import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import type { ProgressPoint } from '@/rules/progress';
import { endedEarly } from '@/rules/session';

import { SessionDot, SettingsRule } from './ChartMarks';

function Key({ meaning, children }: { meaning: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Svg aria-hidden width={14} height={18}>
        {children}
      </Svg>
      <Hint className="flex-1">{meaning}</Hint>
    </View>
  );
}

/** Explains only the marks that the chart shows. */
export function ChartLegend({ points }: { points: readonly ProgressPoint[] }): ReactElement {
  const { t } = useWords();
  return (
    <View>
      {points.some(({ comparable }) => !comparable) && (
        <Key meaning={t('progress.legend.hollow')}>
          <SessionDot x={7} y={9} radius={4.5} hollow />
        </Key>
      )}
      {points.some(({ session }) => endedEarly(session)) && (
        <Key meaning={t('progress.legend.endedEarly')}>
          <SessionDot x={7} y={9} radius={4} square />
        </Key>
      )}
      {points.some(({ settingsChanged }) => settingsChanged) && (
        <Key meaning={t('progress.legend.settingsChanged')}>
          <SettingsRule x={7} from={0} to={18} />
        </Key>
      )}
    </View>
  );
}
