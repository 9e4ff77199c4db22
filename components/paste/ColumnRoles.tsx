import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { OptionSheet } from '@/components/shared/OptionSheet';
import { ShowMore } from '@/components/shared/ShowMore';
import { cardStyle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Hint, Strong } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import { joinDetails } from '@/i18n/formats';
import { COLUMN_ROLES, type ColumnRole } from '@/rules/class-list/columns';
import type { ListColumn } from '@/rules/class-list/read';

interface ColumnRolesProps {
  columns: readonly ListColumn[];
  onChoose: (column: number, role: ColumnRole) => void;
}

/** Each column of the list with a sample and its role, which the teacher can change. */
export function ColumnRoles({ columns, onChoose }: ColumnRolesProps): ReactElement {
  const { t } = useWords();
  const [openIndex, setOpenIndex] = useState(-1);
  const open = columns[openIndex];

  return (
    <Section title={t('paste.columns')}>
      <ShowMore items={columns} step={12}>
        {(shown) => (
          <View className="flex-row flex-wrap gap-2">
            {shown.map(({ heading, sample, role }, index) => (
              <Pressable
                key={index}
                role="button"
                onPress={() => setOpenIndex(index)}
                testID="paste-column"
                className={cardStyle({
                  chosen: role !== 'ignored',
                  className: 'min-h-12 max-w-full grow px-2.5 py-1.5 active:opacity-60',
                })}
              >
                <View className="flex-row items-center">
                  <Strong size="small" tone={role === 'ignored' ? 'muted' : 'primary'}>
                    {t(`paste.role.${role}`)}
                  </Strong>
                  <Icon name="expand-more" />
                </View>
                <Hint size="caption" numberOfLines={1}>
                  {joinDetails(heading, sample)}
                </Hint>
              </Pressable>
            ))}
          </View>
        )}
      </ShowMore>
      {open && (
        <OptionSheet
          subject="role"
          title={t('paste.columnHolds')}
          options={COLUMN_ROLES}
          chosen={open.role}
          nameOf={(role) => t(`paste.role.${role}`)}
          onChoose={(role) => onChoose(openIndex, role)}
          onClose={() => setOpenIndex(-1)}
        />
      )}
    </Section>
  );
}
