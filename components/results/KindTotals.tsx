import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MarkIcon } from '@/components/table/MarkIcon';
import { Card } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { useWords } from '@/hooks/useWords';
import type { Impact } from '@/rules/impacts';
import { recordedKinds } from '@/rules/scorers';
import type { Session } from '@/rules/session';
import { subtotalOf } from '@/rules/tally';

export function KindTotals({
  session,
  impacts,
}: {
  session: Session;
  impacts?: readonly Impact[];
}): ReactElement {
  const { t, say } = useWords();
  return (
    <Card className="gap-1">
      {recordedKinds(session).map((kind) => (
        <View key={kind} testID={`total-${kind}`} className="flex-row items-center gap-2">
          <MarkIcon kind={kind} />
          <Text className="flex-1">{t(`kind.${kind}.total`)}</Text>
          <Text variant="strong">{session.counts[kind]}</Text>
          <Hint className="min-w-16 text-right">
            {impacts && say.points(subtotalOf(session.scorerType, impacts, [kind]).bonusScore)}
          </Hint>
        </View>
      ))}
      <View className="mt-1 flex-row items-center gap-2 border-t border-outline-100 pt-2">
        <Text variant="strong" className="flex-1">
          {t('figure.score')}
        </Text>
        <Text variant="strong">{say.points(session.bonusScore)}</Text>
      </View>
    </Card>
  );
}
