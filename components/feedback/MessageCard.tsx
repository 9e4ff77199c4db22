import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { MoreMenu } from '@/components/shared/MoreMenu';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint, Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import type { FeedbackMessage } from '@/rules/feedback';

const LOOKS = { sent: 'sage', queued: 'clay', failed: 'danger' } as const;

const REFUSALS: Partial<Record<number, 'address' | 'tooLong' | 'tooMany'>> = {
  404: 'address',
  413: 'tooLong',
  429: 'tooMany',
};

function useWhyQueued(): 'notSetUp' | 'offline' | 'sending' | 'noAnswer' {
  const { feedback } = useServices();
  const { online, sending } = useStore(feedback.delivery);
  if (!feedback.canSend) return 'notSetUp';
  if (!online) return 'offline';
  return sending ? 'sending' : 'noAnswer';
}

export function MessageCard({ message }: { message: FeedbackMessage }): ReactElement {
  const { t, say } = useWords();
  const { feedback } = useServices();
  const { id, status, refusedWith = 400 } = message;
  const whyQueued = useWhyQueued();
  const stage = status === 'queued' ? whyQueued : status;
  const moment = say.moment(message.createdAt);
  const remove = {
    id: 'remove-message',
    icon: 'delete-outline',
    label: t('feedback.remove'),
    destructive: true,
    onPress: () => feedback.remove(id),
  } as const;

  return (
    <Card className="gap-2 pt-0" testID="feedback-message">
      <View className="-mr-3 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <Hint>{moment}</Hint>
          <Badge look={LOOKS[status]} label={t(`feedback.stage.${stage}`)} />
        </View>
        <MoreMenu title={moment} items={[remove]} />
      </View>
      <Text selectable>{message.text}</Text>
      {stage === 'noAnswer' && <Hint tone="clay">{t('feedback.noAnswer')}</Hint>}
      {stage === 'failed' && (
        <Hint tone="danger">
          {t(`feedback.refused.${REFUSALS[refusedWith] ?? 'other'}`, { status: refusedWith })}
        </Hint>
      )}
      {(stage === 'noAnswer' || stage === 'failed') && (
        <Button
          icon="refresh"
          label={t(stage === 'failed' ? 'feedback.tryAgain' : 'feedback.sendNow')}
          onPress={() => feedback.sendNow(id)}
          testID="send-now"
        />
      )}
    </Card>
  );
}
