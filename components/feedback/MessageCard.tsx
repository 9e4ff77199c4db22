import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Hint, Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { FeedbackMessage } from '@/rules/feedback';

const TONES = { sent: 'primary', queued: 'warning', failed: 'error' } as const;

export function MessageCard({
  message: { id, text, createdAt, status, error },
}: {
  message: FeedbackMessage;
}): ReactElement {
  const { t, say } = useWords();
  const { feedback } = useServices();
  const held = status === 'queued' && !feedback.canSend;
  return (
    <Card className="gap-2" testID="feedback-message">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Hint>{say.moment(createdAt)}</Hint>
        <Pill tone={TONES[status]} label={t(`feedback.status.${held ? 'held' : status}`)} />
      </View>
      <Text selectable>{text}</Text>
      {status === 'failed' && (
        <>
          <Hint tone="error">{t('feedback.refused', { error: error ?? '' })}</Hint>
          <Button
            icon="refresh"
            label={t('feedback.tryAgain')}
            onPress={() => feedback.tryAgain(id)}
          />
        </>
      )}
    </Card>
  );
}
