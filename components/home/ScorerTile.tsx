import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Path } from 'react-native-svg';

import { MARKS } from '@/components/table/marks';
import { TableThumbnail } from '@/components/table/TableThumbnail';
import { Badge } from '@/components/ui/Badge';
import { cardStyle } from '@/components/ui/Card';
import { Hint, Strong } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';
import type { Drill } from '@/rules/classes';
import type { ScorerType } from '@/rules/scorers';
import { limitOf } from '@/rules/setup';

const RALLY = [
  { kind: 'winner', at: 'M195 115' },
  { kind: 'point', at: 'M370 270' },
  { kind: 'exchange', at: 'M175 350' },
] as const;

const EMBLEMS: Partial<Record<ScorerType, ReactNode>> = {
  exchanges: RALLY.map(({ kind, at }) => (
    <Path key={kind} d={at + MARKS[kind].shape} {...MARKS[kind].paint} transform="scale(3.4)" />
  )),
  smash: (
    <Path
      d="M1090 370 660 950h240l-90 440 440-600h-250z"
      fill={colors.ball.orange}
      stroke={colors.ink}
      strokeWidth={20}
      strokeLinejoin="round"
    />
  ),
};

interface ScorerTileProps {
  drill: Drill;
  onPress: () => void;
}

/** A scorer, with the zones and the length that the class in view plays. */
export function ScorerTile({ drill: { zones, setup }, onPress }: ScorerTileProps): ReactElement {
  const { t, say } = useWords();
  const { tablet, narrow } = useScreenShape();
  const [both] = useSetting('bothPlayers');
  const scorer = zones.scorerType;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      testID={`scorer-${scorer}`}
      className={cardStyle({ className: 'grow p-2.5 active:opacity-60' })}
    >
      <View className="mb-2 flex-row flex-wrap items-start justify-between gap-y-1">
        <TableThumbnail config={zones} size={tablet ? 128 : 72}>
          {EMBLEMS[scorer]}
        </TableThumbnail>
        <Badge label={say.length(limitOf(setup, both ? 2 : 1))} />
      </View>
      {/* A zero-width space lets "Exchanges/Points" wrap after its slash. */}
      <Strong size={narrow ? 'small' : 'body'}>
        {t(`scorer.${scorer}.name`).replace('/', '/\u200b')}
      </Strong>
      <Hint size="caption">{t(`scorer.${scorer}.aim`)}</Hint>
    </Pressable>
  );
}
