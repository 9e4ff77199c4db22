import { useState, type ReactElement } from 'react';

import { Later } from '@/components/layout/Later';
import { Choice } from '@/components/shared/Choice';
import { dotted } from '@/components/shared/dotted';
import { BallMap } from '@/components/table/BallMap';
import { LayerChips } from '@/components/table/LayerChips';
import { PlacementGrid } from '@/components/table/PlacementGrid';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import type { Impact } from '@/rules/impacts';
import { placementOf } from '@/rules/placement';
import { recordedKinds } from '@/rules/scorers';
import type { Session } from '@/rules/session';
import { ratioCounts, tallyOf } from '@/rules/tally';

const VIEWS = ['balls', 'grid'] as const;

/** The chips filter the map and give a subtotal. The session's own figures do not move. */
export function ResultMap({
  session,
  impacts,
}: {
  session: Session;
  impacts: readonly Impact[];
}): ReactElement {
  const { t, format, say } = useWords();
  const { scorerType } = session;
  const [view, setView] = useState<(typeof VIEWS)[number]>('balls');
  const [layers, setLayers] = useState(session.layers);
  const kinds = recordedKinds({ scorerType, layers });
  const shown = impacts.filter(({ kind }) => kinds.includes(kind));
  const subtotal = tallyOf(scorerType, shown);
  const figures = dotted(
    say.points(subtotal.bonusScore),
    format.ratio(subtotal.ratio),
    t('figure.outOf', { ...ratioCounts(subtotal) }),
  );

  return (
    <>
      {session.layers.length > 0 && (
        <>
          <LayerChips offered={session.layers} chosen={layers} atLeast={1} onChange={setLayers} />
          <Hint aria-live="polite" testID="subtotal">
            {t('results.subtotal', { figures })}
          </Hint>
        </>
      )}
      {view === 'balls' ? (
        <BallMap config={session.configSnapshot} impacts={shown} />
      ) : (
        <PlacementGrid placement={placementOf(shown)} />
      )}
      <Later>
        <Choice
          label={t('results.map')}
          options={VIEWS}
          chosen={view}
          nameOf={(option) => t(`results.view.${option}`)}
          onChoose={setView}
        />
      </Later>
    </>
  );
}
