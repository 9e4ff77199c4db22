import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Path } from 'react-native-svg';

import { MARKS } from '@/components/table/marks';
import { TableThumbnail } from '@/components/table/TableThumbnail';
import { CARD } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/TextScale';
import { colors } from '@/constants/colors';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import type { ScorerType } from '@/rules/scorers';
import { defaultConfig, offersDeepZone } from '@/rules/zones';

const BOLT = 'M1090 370 660 950h240l-90 440 440-600h-250z';
const RALLY = [
  { kind: 'winner', at: 'M195 150' },
  { kind: 'point', at: 'M370 200' },
  { kind: 'exchange', at: 'M175 310' },
  { kind: 'exchange', at: 'M380 355' },
] as const;

export function ScorerTile({
  scorer,
  onPress,
}: {
  scorer: ScorerType;
  onPress: () => void;
}): ReactElement {
  const { t } = useWords();
  const { wide, short, narrow } = useScreenShape();
  const name = t(`scorer.${scorer}.name`);
  const enlarged = useTextScale() > 1;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      testID={`scorer-${scorer}`}
      className={`${CARD} grow items-center px-1 py-3 active:bg-primary-50`}
    >
      <TableThumbnail
        config={offersDeepZone(scorer) ? undefined : defaultConfig(scorer)}
        size={wide && !short ? 136 : 88}
      >
        {scorer === 'smash' && <Path d={BOLT} fill={colors.ball.orange} />}
        {scorer === 'exchanges' &&
          RALLY.map(({ kind, at }) => (
            <Path
              key={at}
              d={at + MARKS[kind].shape}
              fill={MARKS[kind].paint.fill}
              transform="scale(3.4)"
            />
          ))}
      </TableThumbnail>
      <Text variant={narrow ? 'label' : 'strong'} className="mt-2 max-w-full text-center">
        {enlarged ? name.replace('/', ' / ') : name}
      </Text>
      <Hint className="max-w-full text-center">{t(`scorer.${scorer}.aim`)}</Hint>
    </Pressable>
  );
}
