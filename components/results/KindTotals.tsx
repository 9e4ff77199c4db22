import type { ReactElement } from 'react';

import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { MarkIcon } from '@/components/table/MarkIcon';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { missesAmong, missesOver } from '@/rules/misses';
import { scoreParts } from '@/rules/score-parts';
import { isLayer, isMiss, recordedKinds, type ImpactKind } from '@/rules/scorers';
import { tallyOf } from '@/rules/tally';
import { COEFFICIENT_FIELDS } from '@/rules/zones';

import { MissRow } from './MissRow';
import type { ReportProps } from './ScoreCard';

function KindRow({ session, impacts, kind }: ReportProps & { kind: ImpactKind }): ReactElement {
  const { t, format, say } = useWords();
  const config = session.configSnapshot;
  const own = impacts?.filter((impact) => impact.kind === kind);
  const parts = scoreParts(config, own ?? []).map(({ outcome, ...part }) =>
    t(`results.part.${outcome}`, part),
  );
  const making =
    isLayer(kind) && parts.length > 0
      ? joinDetails(
          ...parts,
          t('results.coefficient', { value: format.number(config[COEFFICIENT_FIELDS[kind]]) }),
        )
      : undefined;
  return (
    <Row
      leading={<MarkIcon kind={kind} />}
      title={joinDetails(t(`kind.${kind}.total`), String(session.counts[kind]))}
      subtitle={making}
      trailing={own && <Hint>{say.points(tallyOf(session.scorerType, own).bonusScore)}</Hint>}
      testID={`total-${kind}`}
    />
  );
}

/** The count and the bonus of each kind of ball. */
export function KindTotals({ session, impacts }: ReportProps): ReactElement {
  const goodKinds = recordedKinds(session).filter((kind) => !isMiss(kind));
  return (
    <RowGroup>
      {goodKinds.map((kind) => (
        <KindRow key={kind} session={session} impacts={impacts} kind={kind} />
      ))}
      <MissRow
        scorer={session.scorerType}
        misses={impacts ? missesAmong(impacts) : missesOver([session])}
      />
    </RowGroup>
  );
}
