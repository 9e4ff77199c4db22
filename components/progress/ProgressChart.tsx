import { useRef, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { screenBoxOf } from '@/components/touch/screen-box';
import { colors } from '@/constants/colors';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useWords } from '@/hooks/useWords';
import type { Trend } from '@/rules/claims';
import { clamp } from '@/rules/numbers';
import type { ProgressPoint } from '@/rules/progress';
import type { Metric } from '@/rules/session';

import { CHART_HEIGHT, chartScale, PLOT } from './chart-scale';
import { ChartLabel, SessionDot, SettingsRule, TrendLine } from './ChartMarks';

const DATE_WIDTH = 56;
const VALUE_WIDTH = 30;

export interface ChartData {
  points: readonly ProgressPoint[];
  metric: Metric;
  leftOut: Trend['leftOut'];
}

function Plot({ points, metric, leftOut, width }: ChartData & { width: number }): ReactElement {
  const { format } = useWords();
  const { ticks, slot, x, y } = chartScale(points, metric, width);
  const placed = points.map((point, index) => ({
    ...point,
    x: x(index),
    y: y(point.value ?? 0),
    counted: !leftOut.has(point.session),
  }));
  const plotted = placed.filter(({ value }) => value !== undefined);
  // Counted from the end, so that the latest point always has its date.
  const datedEvery = Math.ceil((DATE_WIDTH * 1.4) / slot);
  const dated = placed.filter((_, index) => (points.length - 1 - index) % datedEvery === 0);

  return (
    <Svg aria-hidden width={width} height={CHART_HEIGHT}>
      <Path
        d={ticks.map((tick) => `M${PLOT.left} ${y(tick)}H${width}`).join('')}
        stroke={colors.line.subtle}
      />
      {ticks.map((tick) => (
        <ChartLabel key={tick} x={PLOT.left - 6} y={y(tick) + 4} anchor="end">
          {String(tick)}
        </ChartLabel>
      ))}
      {dated.map(({ session, ...at }) => (
        <ChartLabel
          key={session.id}
          x={Math.min(at.x, width - DATE_WIDTH / 2)}
          y={CHART_HEIGHT - 5}
        >
          {format.dayAndMonth(session.startedAt)}
        </ChartLabel>
      ))}
      {placed
        .filter(({ settingsChanged }) => settingsChanged)
        .map(({ session, ...at }) => (
          <SettingsRule key={session.id} x={at.x - slot / 2} from={PLOT.top} to={PLOT.bottom} />
        ))}
      <TrendLine through={plotted.filter(({ onLine }) => onLine)} />
      {plotted.map(({ session, onLine, counted, value = 0, ...at }) => (
        <G key={session.id} testID={onLine ? 'chart-point' : 'chart-point-hollow'}>
          <SessionDot
            x={at.x}
            y={at.y}
            radius={clamp(slot / 3, onLine && counted ? 1.5 : 3, 4.5)}
            hollow={!onLine}
            square={!counted}
          />
          {slot >= VALUE_WIDTH && (
            <ChartLabel strong={onLine} x={at.x} y={at.y - 10}>
              {format.number(value)}
            </ChartLabel>
          )}
        </G>
      ))}
    </Svg>
  );
}

/** A touch opens the nearest session. The list below serves keyboards and screen readers. */
export function ProgressChart({
  onOpen,
  ...data
}: ChartData & { onOpen: (id: string) => void }): ReactElement {
  const { t } = useWords();
  const chart = useRef<View>(null);
  const [size, onLayout] = useMeasuredSize();
  const { points, metric } = data;

  function openNearest({ nativeEvent }: GestureResponderEvent): void {
    const box = screenBoxOf(chart.current);
    const nearest =
      box && points[chartScale(points, metric, box.width).indexAt(nativeEvent.pageX - box.left)];
    if (nearest) onOpen(nearest.session.id);
  }

  return (
    <Pressable
      ref={chart}
      role="img"
      aria-label={t('progress.chartDescription', { count: points.length })}
      tabIndex={-1}
      onLayout={onLayout}
      onPress={openNearest}
      testID="chart"
      className="overflow-hidden"
      style={{ height: CHART_HEIGHT }}
    >
      {size && <Plot {...data} width={size.width} />}
    </Pressable>
  );
}
