import { useRef, type ReactElement, type RefObject } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { NET_AT_BOTTOM } from '@/components/table/projection';
import { Icon } from '@/components/ui/Icon';
import { useWords } from '@/hooks/useWords';
import { snap } from '@/rules/numbers';
import type { ZoneId, ZoneSize } from '@/rules/zones';

interface ZoneHandleProps {
  zone: ZoneId;
  size: ZoneSize;
  diagram: RefObject<View | null>;
  onResize: (pct: number) => void;
}

/** Sits on a zone's inner line, and stops at the size's limits. */
export function ZoneHandle({ zone, size, diagram, onResize }: ZoneHandleProps): ReactElement {
  const { t } = useWords();
  const grip = useRef({ from: 0, pct: 0, pctPerPoint: 0 });
  const sideways = size.field === 'sideWidthPct';
  const line = (zone === 'left' ? size.pct : 100 - size.pct) / 100;
  const centre = NET_AT_BOTTOM.toDiagram(
    sideways ? { x: line, y: zone === 'left' ? 0.62 : 0.38 } : { x: 0.5, y: line },
  );
  const along = ({ nativeEvent }: GestureResponderEvent): number =>
    sideways ? nativeEvent.pageX : nativeEvent.pageY;

  function resize(pct: number): void {
    const allowed = snap(pct, size.range);
    if (allowed !== size.pct) onResize(allowed);
  }

  function takeHold(event: GestureResponderEvent): void {
    if (!diagram.current) return;
    const scale = diagram.current.getBoundingClientRect().width / NET_AT_BOTTOM.width;
    const span = NET_AT_BOTTOM.surface[sideways ? 'width' : 'height'] * scale;
    grip.current = {
      from: along(event),
      pct: size.pct,
      pctPerPoint: (zone === 'right' ? -100 : 100) / span,
    };
  }

  function drag(event: GestureResponderEvent): void {
    const { from, pct, pctPerPoint } = grip.current;
    resize(pct + (along(event) - from) * pctPerPoint);
  }

  return (
    <View
      accessible
      // iOS knows no "slider" role.
      accessibilityRole="adjustable"
      aria-label={t(`zones.size.${size.field}.label`)}
      aria-valuemin={size.range.min}
      aria-valuemax={size.range.max}
      aria-valuenow={size.pct}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        resize(size.pct + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={takeHold}
      onResponderMove={drag}
      testID={`handle-${zone}`}
      className="absolute z-20 -ml-8 -mt-8 h-16 w-16 touch-none items-center justify-center web:cursor-grab"
      style={NET_AT_BOTTOM.place(centre)}
    >
      <View
        className="h-6 w-14 items-center justify-center rounded-full bg-background-0"
        style={{ transform: [{ rotate: sideways ? '90deg' : '0deg' }] }}
      >
        <Icon name="drag-handle" tone="primary" size={24} />
      </View>
    </View>
  );
}
