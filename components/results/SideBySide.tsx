import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TextRoom } from '@/components/layout/TextRoom';
import { BallMap } from '@/components/table/BallMap';
import { Card } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { useImpacts } from '@/hooks/useImpacts';
import { usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import { NO_VALUE } from '@/i18n/formats';
import { compareFigures } from '@/rules/comparison';
import type { Session } from '@/rules/session';

import { Comparability } from './Comparability';

interface SideProps {
  letter: string;
  session: Session;
}

function SideName({ letter, session }: SideProps): ReactElement {
  const { say } = useWords();
  const player = usePlayer(session.playerId);
  return (
    <View className="flex-1">
      <Text variant="strong">{`${letter} · ${say.player(player)}`}</Text>
      <Hint>{say.moment(session.startedAt)}</Hint>
    </View>
  );
}

function SideMap({ letter, session }: SideProps): ReactElement {
  const { t } = useWords();
  const impacts = useImpacts(session);
  return (
    <View className="flex-1 gap-1">
      <Text variant="strong">{letter}</Text>
      {impacts === 'unreadable' ? (
        <Hint tone="error">{t('results.ballsUnreadable')}</Hint>
      ) : (
        <BallMap config={session.configSnapshot} impacts={impacts ?? []} />
      )}
    </View>
  );
}

function Line({
  label,
  cells,
  testID,
}: {
  label: string;
  cells: string[];
  testID?: string;
}): ReactElement {
  return (
    <View testID={testID} className="flex-row flex-wrap items-center justify-end">
      <TextRoom atLeast={64}>
        <Hint>{label}</Hint>
      </TextRoom>
      <TextRoom atLeast={168} share={2.7} className="flex-row">
        {cells.map((cell, column) => (
          <Text key={column} variant="label" className="flex-1 text-right">
            {cell}
          </Text>
        ))}
      </TextRoom>
    </View>
  );
}

export function SideBySide({ earlier, later }: { earlier: Session; later: Session }): ReactElement {
  const { t, say } = useWords();
  return (
    <>
      <View className="flex-row gap-2">
        <SideName letter="A" session={earlier} />
        <SideName letter="B" session={later} />
      </View>
      <Card className="gap-2">
        <Line label="" cells={['A', 'B', 'B − A']} />
        {compareFigures(earlier, later).map(({ name, from, to, change }) => {
          const metric = name === 'ratio' ? name : 'score';
          return (
            <Line
              key={name}
              testID={`compare-${name}`}
              label={name === 'score' ? say.metric(later.scorerType, name) : t(`figure.${name}`)}
              cells={[
                say.value(metric, from),
                say.value(metric, to),
                change === undefined ? NO_VALUE : say.change(metric, change),
              ]}
            />
          );
        })}
      </Card>
      <Comparability earlier={earlier} later={later} />
      <View className="flex-row gap-2">
        <SideMap letter="A" session={earlier} />
        <SideMap letter="B" session={later} />
      </View>
    </>
  );
}
