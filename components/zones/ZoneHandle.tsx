import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NET_AT_BOTTOM } from '@/components/table/projection';
import type { Grip } from '@/components/touch/finger-tracker';
import { useTouchTarget } from '@/components/touch/useTouchTarget';
import { Icon } from '@/components/ui/Icon';
import { useWords } from '@/hooks/useWords';
import type { ZoneId } from '@/rules/scorers';
import type { ZoneSize } from '@/rules/zones';

interface ZoneHandleProps {
  zone: ZoneId;
  size: ZoneSize;
  onGrab: () => Grip | undefined;
  /** For a screen reader, which steps the size rather than drags it. */
  onResize: (pct: number) => void;
}

/** Sits on a zone's inner line. */
export function ZoneHandle({ zone, size, onGrab, onResize }: ZoneHandleProps): ReactElement {
  const { t } = useWords();
  const handle = useTouchTarget(onGrab);
  const sideways = size.field === 'sideWidthPct';
  const line = (zone === 'left' ? size.pct : 100 - size.pct) / 100;
  const centre = NET_AT_BOTTOM.toDiagram(
    sideways ? { x: line, y: zone === 'left' ? 0.62 : 0.38 } : { x: 0.5, y: line },
  );

  return (
    <View
      ref={handle}
      accessible
      // iOS knows no "slider" role.
      accessibilityRole="adjustable"
      aria-label={t(`zones.size.${size.field}.label`)}
      aria-valuemin={size.range.min}
      aria-valuemax={size.range.max}
      aria-valuenow={size.pct}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        onResize(size.pct + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      testID={`handle-${zone}`}
      className="absolute -ml-8 -mt-8 h-16 w-16 touch-none items-center justify-center web:cursor-grab"
      style={NET_AT_BOTTOM.place(centre)}
    >
      <View
        className="h-6 w-14 items-center justify-center rounded-full bg-card"
        style={{ transform: [{ rotate: sideways ? '90deg' : '0deg' }] }}
      >
        <Icon name="drag-handle" tone="primary" />
      </View>
    </View>
  );
}
