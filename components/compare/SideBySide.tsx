import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/shared/RowGroup';
import { BallMap } from '@/components/table/BallMap';
import { FittedText } from '@/components/ui/FittedText';
import { Hint, Overline, Strong } from '@/components/ui/Text';
import { useImpacts } from '@/hooks/useImpacts';
import { usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { compareFigures } from '@/rules/comparison';
import type { Session } from '@/rules/session';

import { Comparability, type ComparedSessions } from './Comparability';

function ColumnHeading({ session }: { session: Session }): ReactElement {
  const { say } = useWords();
  const player = usePlayer(session.playerId);
  return (
    <>
      <FittedText sizes={['body', 'small', 'caption']}>{say.player(player)}</FittedText>
      <Hint size="caption">{joinDetails(player?.className, say.moment(session.startedAt))}</Hint>
    </>
  );
}

function ColumnMap({ session }: { session: Session }): ReactElement {
  const { t } = useWords();
  const { impacts = [], unreadable } = useImpacts(session);
  if (unreadable) return <Hint tone="clay">{t('results.ballsUnreadable')}</Hint>;
  return (
    <View className="w-full max-w-72">
      <BallMap config={session.configSnapshot} impacts={impacts} />
    </View>
  );
}

interface PairRowProps {
  label?: string;
  left: ReactNode;
  right: ReactNode;
  testID?: string;
}

function PairRow({ label, left, right, testID }: PairRowProps): ReactElement {
  return (
    <View testID={testID} className="bg-card px-3 py-2">
      {label && <Overline>{label}</Overline>}
      <View className="flex-row gap-3">
        <View className="flex-1">{left}</View>
        <View className="flex-1">{right}</View>
      </View>
    </View>
  );
}

/** Two columns: each session's name, its figures and its map. The later one carries the change. */
export function SideBySide({ earlier, later }: ComparedSessions): ReactElement {
  const { t, say } = useWords();
  return (
    <View className="w-full max-w-reading gap-3 self-center">
      <Comparability earlier={earlier} later={later} />
      <RowGroup>
        <PairRow
          left={<ColumnHeading session={earlier} />}
          right={<ColumnHeading session={later} />}
        />
        {compareFigures(earlier, later).map(({ name, from, to, change }) => {
          const metric = name === 'ratio' ? name : 'score';
          return (
            <PairRow
              key={name}
              testID={`compare-${name}`}
              label={name === 'score' ? say.metric(later.scorerType, name) : t(`figure.${name}`)}
              left={<Strong size="heading">{say.value(metric, from)}</Strong>}
              right={
                <View className="flex-row flex-wrap items-baseline gap-x-2">
                  <Strong size="heading">{say.value(metric, to)}</Strong>
                  {!!change && (
                    <Hint size="caption" className="shrink">
                      {say.change(metric, change)}
                    </Hint>
                  )}
                </View>
              }
            />
          );
        })}
        <PairRow left={<ColumnMap session={earlier} />} right={<ColumnMap session={later} />} />
      </RowGroup>
    </View>
  );
}
