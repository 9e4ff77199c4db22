import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { FittedText } from '@/components/ui/FittedText';
import { Hint, Strong } from '@/components/ui/Text';
import { useScreenShape } from '@/hooks/useScreenShape';

import { CountsReading, RatioReading, ScoreReading } from './Readings';
import { sideLook } from './side-looks';

/** One of two players' name, ratio and score, in their colour. */
export function SideScore({ side, name }: { side: number; name: string }): ReactElement {
  const { tablet, landscape } = useScreenShape();
  const { suffix, avatar, ground } = sideLook(side);
  const nameAndRatio = landscape ? 'flex-1' : 'flex-1 flex-row items-center gap-2';
  return (
    <View
      className={`flex-row items-center gap-2 rounded-xl px-2 py-0.5 ${ground} ${landscape ? 'flex-1 self-stretch' : 'mx-3'}`}
    >
      <Avatar name={name} color={avatar} large={tablet} />
      <View className={nameAndRatio}>
        <View className={landscape ? '' : 'flex-1'}>
          <FittedText
            role="heading"
            sizes={tablet ? ['heading', 'body', 'small'] : ['body', 'small', 'caption']}
            lines={1}
            className="text-left"
          >
            {name}
          </FittedText>
        </View>
        <View
          className={
            landscape ? 'flex-row items-baseline gap-2' : `items-end ${tablet ? 'w-36' : 'w-20'}`
          }
        >
          <Strong size={tablet ? 'title' : 'body'} testID={`ratio${suffix}`}>
            <RatioReading side={side} />
          </Strong>
          <Hint size="caption" numberOfLines={1} className="shrink">
            <CountsReading side={side} />
          </Hint>
        </View>
      </View>
      <Strong
        size={tablet ? 'display' : 'title'}
        testID={`score${suffix}`}
        className={`text-right ${tablet ? 'min-w-24' : 'min-w-14'}`}
      >
        <ScoreReading side={side} />
      </Strong>
    </View>
  );
}
