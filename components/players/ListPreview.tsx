import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { dotted } from '@/components/shared/dotted';
import { ShowMore } from '@/components/shared/ShowMore';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Hint, Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import type { LineStatus, ListLine } from '@/rules/class-list/preview';
import { MAX_CLASS_LENGTH, MAX_NAME_LENGTH } from '@/rules/players';

// The lines that need a look come first, so that a long list cannot bury them.
const GROUPS = [
  { name: 'unusable', tone: 'error', icon: 'error-outline' },
  { name: 'skipped', tone: 'muted', icon: 'remove' },
  { name: 'new', tone: 'primary', icon: 'check' },
] as const;

const GROUP_OF: Record<LineStatus, (typeof GROUPS)[number]['name']> = {
  new: 'new',
  present: 'skipped',
  repeated: 'skipped',
  heading: 'skipped',
  noName: 'unusable',
  nameTooLong: 'unusable',
  classTooLong: 'unusable',
};

const LIMITS = { maxName: MAX_NAME_LENGTH, maxClass: MAX_CLASS_LENGTH };

export const ListPreview = memo(function ListPreview({
  lines,
}: {
  lines: readonly ListLine[];
}): ReactElement {
  const { t } = useWords();
  const groups = GROUPS.map((group) => ({
    ...group,
    lines: lines.filter(({ status }) => GROUP_OF[status] === group.name),
  })).filter((group) => group.lines.length > 0);
  const rows = groups.flatMap(({ tone, icon, lines: own }) =>
    own.map((line) => ({ ...line, tone, icon })),
  );

  return (
    <Card className="gap-2" testID="paste-preview">
      <View className="flex-row flex-wrap gap-1.5">
        {groups.map((group) => (
          <Pill
            key={group.name}
            tone={group.tone}
            label={t(`paste.group.${group.name}`, { count: group.lines.length })}
          />
        ))}
      </View>
      <ShowMore items={rows} step={40}>
        {(shown) =>
          shown.map(({ line, name, className, status, tone, icon }) => (
            <View
              key={line}
              className="flex-row items-center gap-2 border-t border-outline-100 pt-2"
            >
              <Icon name={icon} tone={tone} />
              <View className="flex-1">
                <Text numberOfLines={3} className="text-left">
                  {dotted(name, className)}
                </Text>
                {status !== 'new' && (
                  <Hint tone={tone}>{t(`paste.status.${status}`, { line, ...LIMITS })}</Hint>
                )}
              </View>
            </View>
          ))
        }
      </ShowMore>
    </Card>
  );
});
