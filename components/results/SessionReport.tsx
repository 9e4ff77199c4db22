import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { SidePanel } from '@/components/layout/SidePanel';
import { Avatar } from '@/components/ui/Avatar';
import { Hint } from '@/components/ui/Text';
import { useAgainst } from '@/hooks/useOpponentName';
import { usePlayer } from '@/hooks/usePlayers';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';

import { Advice } from './Advice';
import { KindTotals } from './KindTotals';
import { ResultMap } from './ResultMap';
import { ScoreCard, type ReportProps } from './ScoreCard';

/** The title, the score card and the bar of buttons, which stay in view with the map. */
const HEIGHT_AROUND_MAP = 450;

export interface ReportFrame extends Pick<ScreenProps, 'onBack' | 'footer'> {
  notices: ReactNode;
}

export interface SideReport extends ReportProps {
  menu: ReactNode;
}

interface SessionReportProps extends SideReport, ReportFrame {
  playedOn?: string;
  /** What follows the figures. */
  children?: ReactNode;
}

/** The Results screen of one session, saved or not. */
export function SessionReport({
  session,
  impacts,
  menu,
  notices,
  playedOn,
  children,
  ...frame
}: SessionReportProps): ReactElement {
  const { t, say } = useWords();
  const { landscape } = useScreenShape();
  const player = usePlayer(session.playerId);
  const scorer = session.scorerType;
  const subtitle = joinDetails(player?.className, t(`scorer.${scorer}.name`));
  const circumstances = joinDetails(playedOn, say.timePlayed(session), useAgainst(session));

  const figures = (
    <Screen
      {...frame}
      title={say.player(player)}
      subtitle={subtitle}
      leading={!frame.onBack && player && <Avatar large name={player.name} />}
      action={menu}
    >
      <ScrollBody>
        {notices}
        <ScoreCard session={session} impacts={impacts}>
          <Hint testID="circumstances">{circumstances}</Hint>
        </ScoreCard>
        {!landscape && <ResultMap session={session} impacts={impacts} leaves={HEIGHT_AROUND_MAP} />}
        <KindTotals session={session} impacts={impacts} />
        <Advice scorer={scorer} sessions={[session]} />
        {children}
      </ScrollBody>
    </Screen>
  );
  if (!landscape) return figures;

  const map = (
    <View className="flex-1 py-2 pl-4">
      <ResultMap session={session} impacts={impacts} />
    </View>
  );
  return <SidePanel beside={map}>{figures}</SidePanel>;
}
