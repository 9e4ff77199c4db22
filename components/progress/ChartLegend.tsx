import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';

import { SessionDot, SettingsRule } from './ChartMarks';
import type { ChartData } from './ProgressChart';

const DOT = { x: 7, y: 7, radius: 4 };

function Entry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Svg aria-hidden width={14} height={14}>
        {children}
      </Svg>
      <Hint size="caption" className="flex-1">
        {label}
      </Hint>
    </View>
  );
}

/** Explains only the marks that the chart shows. */
export function ChartLegend({ points, leftOut }: ChartData): ReactElement {
  const { t } = useWords();
  const reasons = [...new Set(leftOut.values())].map((reason) => t(`progress.exclusion.${reason}`));
  return (
    <>
      {points.some(({ onLine }) => !onLine) && (
        <Entry label={t('progress.legend.hollow')}>
          <SessionDot {...DOT} hollow />
        </Entry>
      )}
      {leftOut.size > 0 && (
        <Entry
          label={t('progress.legend.leftOut', { count: leftOut.size, reasons: reasons.join(', ') })}
        >
          <SessionDot {...DOT} square />
        </Entry>
      )}
      {points.some(({ settingsChanged }) => settingsChanged) && (
        <Entry label={t('progress.legend.settingsChanged')}>
          <SettingsRule x={7} from={0} to={14} />
        </Entry>
      )}
    </>
  );
}
