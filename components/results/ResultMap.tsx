import { useState, type ReactElement } from 'react';

import { Section } from '@/components/layout/Section';
import { BallMap } from '@/components/table/BallMap';
import { FitTable } from '@/components/table/FitTable';
import { LayerChips } from '@/components/table/LayerChips';
import { PlacementGrid } from '@/components/table/PlacementGrid';
import { NET_AT_BOTTOM } from '@/components/table/projection';
import { WholeTable } from '@/components/table/WholeTable';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { placementOf } from '@/rules/placement';
import { isLayer } from '@/rules/scorers';
import { ratioCounts, tallyOf } from '@/rules/tally';

import type { ReportProps } from './ScoreCard';

interface ResultMapProps extends ReportProps {
  /** In a body that scrolls: how much of the screen's height to leave for the rest. */
  leaves?: number;
}

/** The balls or the grid, with the chips that filter the layers. By default it fills its parent. */
export function ResultMap({ session, impacts, leaves }: ResultMapProps): ReactElement {
  const { t, format, say } = useWords();
  const [asGrid, setAsGrid] = useState(false);
  const [layers, setLayers] = useState(session.layers);
  const config = session.configSnapshot;
  const isFiltered = layers.length < session.layers.length;
  const shown = (impacts ?? []).filter(
    ({ kind }) => !isFiltered || (isLayer(kind) && layers.includes(kind)),
  );
  const subtotal = tallyOf(session.scorerType, shown);
  const picture = asGrid ? (
    <PlacementGrid
      placement={isFiltered ? placementOf(shown) : session.placement}
      config={config}
    />
  ) : (
    <BallMap config={config} impacts={shown} />
  );

  return (
    <Section
      title={t('results.map')}
      link={{
        label: t(asGrid ? 'results.showBalls' : 'results.showGrid'),
        onPress: () => setAsGrid(!asGrid),
        testID: 'map-view',
      }}
      className={leaves ? '' : 'flex-1'}
    >
      {leaves ? (
        <WholeTable leaves={leaves}>{picture}</WholeTable>
      ) : (
        <FitTable projection={NET_AT_BOTTOM}>{picture}</FitTable>
      )}
      {session.layers.length > 0 && (
        <LayerChips offered={session.layers} chosen={layers} atLeast={1} onChange={setLayers} />
      )}
      {isFiltered && (
        <Hint testID="subtotal">
          {t('results.subtotal', {
            figures: joinDetails(
              say.points(subtotal.bonusScore),
              format.ratio(subtotal.ratio),
              t('figure.inZone', { ...ratioCounts(subtotal) }),
            ),
          })}
        </Hint>
      )}
    </Section>
  );
}
