import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Columns } from '@/components/layout/Columns';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { sideLook } from '@/components/live/side-looks';
import { Avatar } from '@/components/ui/Avatar';
import { FittedText } from '@/components/ui/FittedText';
import { Hint } from '@/components/ui/Text';
import { usePlayer } from '@/hooks/usePlayers';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { decidingFigure, winnerOf } from '@/rules/match';
import { hasLayers } from '@/rules/scorers';
import { metricOf } from '@/rules/session';
import { pointsWon } from '@/rules/tally';

import { Advice } from './Advice';
import { KindTotals } from './KindTotals';
import { ResultMap } from './ResultMap';
import { ScoreCard } from './ScoreCard';
import type { ReportFrame, SideReport } from './SessionReport';

/** The titles, the score card and the bar of buttons, which stay in view with a map. */
const HEIGHT_AROUND_MAP = 440;

function Side({ session, impacts, menu, side }: SideReport & { side: number }): ReactElement {
  const { t, say } = useWords();
  const player = usePlayer(session.playerId);
  const { suffix, avatar, ground } = sideLook(side);
  const won =
    hasLayers(session.scorerType) && t('results.pointsWon', { count: pointsWon(session) });
  return (
    <>
      <View className={`flex-row items-center gap-2 rounded-xl py-0.5 pl-3 ${ground}`}>
        <Avatar name={say.player(player)} color={avatar} />
        <View testID={`result-side${suffix}`} className="flex-1">
          <FittedText
            role="heading"
            aria-level={2}
            sizes={['heading', 'body', 'small']}
            lines={1}
            className="text-left"
          >
            {say.player(player)}
          </FittedText>
          <Hint size="caption">{joinDetails(player?.className, won)}</Hint>
        </View>
        {menu}
      </View>
      <ScoreCard session={session} impacts={impacts} testSuffix={suffix} />
      <ResultMap session={session} impacts={impacts} leaves={HEIGHT_AROUND_MAP} />
      <KindTotals session={session} impacts={impacts} />
      <Advice scorer={session.scorerType} sessions={[session]} />
    </>
  );
}

/** The Results screen when both players were scored: the winner, then each one's report. */
export function MatchReport({
  sides: [a, b],
  notices,
  ...frame
}: ReportFrame & { sides: [SideReport, SideReport] }): ReactElement {
  const { t, say } = useWords();
  const winner = winnerOf(a.session, b.session);
  const ranked = winner === b.session ? [b, a] : [a, b];
  const [high, low] = ranked.map(({ session }) =>
    say.value(metricOf(session), decidingFigure(session)),
  );
  const name = say.player(usePlayer(winner?.playerId));
  const { scorerType, mode } = a.session;

  return (
    <Screen
      {...frame}
      title={winner ? t('results.wins', { name, high, low }) : t('results.draw', { high })}
      subtitle={joinDetails(
        t(`scorer.${scorerType}.name`),
        t(`results.decidedBy.${mode}`),
        say.timePlayed(a.session),
      )}
    >
      <ScrollBody>
        {notices}
        <Columns first={<Side {...a} side={0} />} second={<Side {...b} side={1} />} />
      </ScrollBody>
    </Screen>
  );
}
