import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { FittedText } from '@/components/ui/FittedText';
import { Hint, Strong } from '@/components/ui/Text';
import { useScreenShape } from '@/hooks/useScreenShape';

import { CountsReading, RatioReading, ScoreReading } from './Readings';
import { sideLook } from './side-looks';

const SIZES = {
  phone: { name: ['body', 'small', 'caption'], score: 'figure', ratio: 'heading' },
  tablet: { name: ['heading', 'body', 'small'], score: 'display', ratio: 'title' },
} as const;

/** One of two players' name, score and ratio, in their colour: above their half, or beside it. */
export function SideScore({ side, name }: { side: number; name: string }): ReactElement {
  const { tablet, landscape } = useScreenShape();
  const { suffix, avatar, ground } = sideLook(side);
  const sizes = SIZES[tablet ? 'tablet' : 'phone'];

  const disc = tablet && <Avatar large name={name} color={avatar} />;
  const title = (
    <FittedText
      role="heading"
      sizes={sizes.name}
      lines={landscape ? 1 : 2}
      className={landscape ? 'text-left' : 'self-stretch text-center'}
    >
      {name}
    </FittedText>
  );
  const score = (
    <Strong size={sizes.score} testID={`score${suffix}`}>
      <ScoreReading side={side} />
    </Strong>
  );
  const ratio = (
    <>
      <Strong size={sizes.ratio} testID={`ratio${suffix}`}>
        <RatioReading side={side} />
      </Strong>
      <Hint size="caption" numberOfLines={1} className="shrink">
        <CountsReading side={side} />
      </Hint>
    </>
  );

  return landscape ? (
    <View
      className={`flex-1 flex-row items-center gap-2 self-stretch rounded-xl px-2 py-0.5 ${ground}`}
    >
      {disc}
      <View className="flex-1">
        {title}
        <View className="flex-row items-baseline gap-2">{ratio}</View>
      </View>
      <View className="min-w-[22%] items-end">{score}</View>
    </View>
  ) : (
    <View
      className={`w-[30%] min-w-[108px] items-center self-center rounded-xl px-0.5 py-2 ${ground}`}
    >
      {disc}
      {title}
      {score}
      {ratio}
    </View>
  );
}
