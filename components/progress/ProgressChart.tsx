import { useRef, type ReactElement } from 'react';
import { Pressable, type GestureResponderEvent, type View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { boundsOf } from '@/components/layout/bounds';
import { colors } from '@/constants/colors';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import type { Metric } from '@/rules/comparison';
import { clamp } from '@/rules/numbers';
import type { ProgressPoint } from '@/rules/progress';
import { endedEarly } from '@/rules/session';

import { CHART_HEIGHT, chartScale, PLOT } from './chart-scale';
import { ChartLabel, SessionDot, SettingsRule, TrendLine } from './ChartMarks';

const DATE_WIDTH = 56;
const VALUE_WIDTH = 28;

interface Series {
  points: readonly ProgressPoint[];
  metric: Metric;
}

function Plot({ points, metric, width }: Series & { width: number }): ReactElement {
  const { format } = useWords();
  const { ticks, slot, x, y } = chartScale(points, metric, width);
  const plotted = points.flatMap(({ value, ...point }, index) =>
    value === undefined ? [] : { ...point, value, x: x(index), y: y(value) },
  );
  const datedEvery = Math.ceil((DATE_WIDTH * 1.5) / slot);

  return (
    <Svg
      aria-hidden
      width="100%"
      height={CHART_HEIGHT}
      viewBox={`0 0 ${width} ${CHART_HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path
        d={ticks.map((tick) => `M${PLOT.left} ${y(tick)}H${width}`).join('')}
        stroke={colors.outline[100]}
      />
      {ticks.map((tick) => (
        <ChartLabel key={tick} x={PLOT.left - 6} y={y(tick) + 4} anchor="end">
          {String(tick)}
        </ChartLabel>
      ))}
      {points.map(
        ({ session }, index) =>
          index % datedEvery === 0 && (
            <ChartLabel
              key={session.id}
              x={Math.min(x(index), width - DATE_WIDTH / 2)}
              y={CHART_HEIGHT - 5}
            >
              {format.dayAndMonth(session.startedAt)}
            </ChartLabel>
          ),
      )}
      {points.map(
        ({ session, settingsChanged }, index) =>
          settingsChanged && (
            <SettingsRule key={session.id} x={x(index - 0.5)} from={PLOT.top} to={PLOT.bottom} />
          ),
      )}
      <TrendLine through={plotted.filter(({ comparable }) => comparable)} />
      {plotted.map(({ session, comparable, value, ...at }) => (
        <G key={session.id} testID={comparable ? 'chart-point' : 'chart-point-hollow'}>
          <SessionDot
            x={at.x}
            y={at.y}
            radius={clamp(slot / 3, comparable && !endedEarly(session) ? 1.5 : 3, 4.5)}
            hollow={!comparable}
            square={endedEarly(session)}
          />
          {slot >= VALUE_WIDTH && (
            <ChartLabel x={at.x} y={at.y - 10}>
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
  points,
  metric,
  onOpen,
}: Series & { onOpen: (id: string) => void }): ReactElement {
  const { t } = useWords();
  const chart = useRef<View>(null);
  const [size, onLayout] = useMeasuredSize();
  // A near guess, so that the line is there in the first frame.
  const guessedWidth = useScreenShape().wide ? 454 : 324;

  function openNearest({ nativeEvent }: GestureResponderEvent): void {
    const bounds = boundsOf(chart.current);
    if (!bounds) return;
    const { left, width } = bounds;
    const nearest = points[chartScale(points, metric, width).indexAt(nativeEvent.pageX - left)];
    if (nearest) onOpen(nearest.session.id);
  }

  return (
    <Pressable
      ref={chart}
      role="img"
      aria-label={t('progress.chartInWords', { count: points.length })}
      tabIndex={-1}
      onLayout={onLayout}
      onPress={openNearest}
      testID="chart"
      className="overflow-hidden"
      style={{ height: CHART_HEIGHT }}
    >
      <Plot points={points} metric={metric} width={size?.width ?? guessedWidth} />
    </Pressable>
  );
}
