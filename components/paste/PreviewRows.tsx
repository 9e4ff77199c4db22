import type { ReactElement, ReactNode } from 'react';

import { Section } from '@/components/layout/Section';
import { CheckableRow } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { ShowMore } from '@/components/shared/ShowMore';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Hint } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import type { PreviewRow } from '@/rules/class-list/preview';
import { MAX_CLASS_LENGTH } from '@/rules/class-names';
import { MAX_NAME_LENGTH } from '@/rules/players';

const LIMITS = { maxName: MAX_NAME_LENGTH, maxClass: MAX_CLASS_LENGTH };

interface PreviewRowsProps {
  title: string;
  rows: readonly PreviewRow[];
  onTick: (row: PreviewRow) => void;
  onEdit: (row: PreviewRow) => void;
}

export function PreviewRows({ title, rows, onTick, onEdit }: PreviewRowsProps): ReactNode {
  const { t } = useWords();

  const draw = (row: PreviewRow): ReactElement => (
    <CheckableRow
      key={row.key}
      role="checkbox"
      checked={row.ticked}
      onPress={() => (row.canTick ? onTick(row) : onEdit(row))}
      leading={
        <Icon
          name={row.ticked ? 'check-box' : 'check-box-outline-blank'}
          tone={row.ticked ? 'primary' : 'muted'}
        />
      }
      title={row.name || t('paste.line', { line: row.line })}
      subtitle={row.known && !row.doubt ? t('paste.recognised') : undefined}
      flag={row.doubt && t(`paste.doubt.${row.doubt}`, LIMITS)}
      trailing={row.className && <Hint className="max-w-full">{row.className}</Hint>}
      aside={
        <IconButton
          icon="edit"
          label={t('paste.edit', { name: row.name })}
          onPress={() => onEdit(row)}
          testID="paste-edit"
        />
      }
      testID="paste-row"
    />
  );

  return (
    rows.length > 0 && (
      <Section title={joinDetails(title, String(rows.length))}>
        <ShowMore items={rows} step={40}>
          {(shown) => <RowGroup>{shown.map(draw)}</RowGroup>}
        </ShowMore>
      </Section>
    )
  );
}
