import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Checkable } from './Checkable';
import { Strong } from './Text';
import { longestWordWidth } from './text-width';
import { useTextScale } from './TextScale';
import { variants } from './variants';

const SEGMENT_PADDING = 8;

// The border is the track's colour: it insets the chosen segment without shrinking its target.
const segmentStyle = variants({
  base: 'min-h-12 min-w-12 shrink justify-center rounded-xl border-[3px] border-line-subtle active:opacity-60',
  variants: { chosen: { true: 'bg-card' } },
});

interface SegmentsProps<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option;
  nameOf: (option: Option) => string;
  testIdOf: (option: Option) => string;
  onChoose: (option: NoInfer<Option>) => void;
}

/** A choice among a few short options, all in view. */
export function Segments<Option extends string>({
  label,
  options,
  chosen,
  nameOf,
  testIdOf,
  onChoose,
}: SegmentsProps<Option>): ReactElement {
  const scale = useTextScale();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-xl bg-line-subtle"
    >
      {options.map((option) => (
        <Checkable
          key={option}
          role="radio"
          checked={option === chosen}
          onPress={() => onChoose(option)}
          testID={testIdOf(option)}
          className={segmentStyle({ chosen: option === chosen })}
          style={{
            flexGrow: 1,
            flexBasis: longestWordWidth(nameOf(option), 'small') * scale + SEGMENT_PADDING,
          }}
        >
          <Strong size="small" tone={option === chosen ? 'ink' : 'muted'} className="text-center">
            {nameOf(option)}
          </Strong>
        </Checkable>
      ))}
    </View>
  );
}
