import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { StackScreen } from '@/app/routes';
import { MessageCard } from '@/components/feedback/MessageCard';
import { Screen } from '@/components/layout/Screen';
import { ScrollColumns } from '@/components/layout/ScrollColumns';
import { Section } from '@/components/layout/Section';
import { Notice } from '@/components/shared/Notice';
import { ShowMore } from '@/components/shared/ShowMore';
import { UnsavedQuestion } from '@/components/shared/UnsavedQuestion';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';
import {
  feedbackFault,
  feedbackLength,
  MAX_FEEDBACK_LENGTH,
  MAX_UNSENT_MESSAGES,
} from '@/rules/feedback';

export function FeedbackScreen({ navigation }: StackScreen<'Feedback'>): ReactElement {
  const { t } = useWords();
  const { feedback } = useServices();
  const messages = useStore(feedback.state);
  const [text, setText] = useState('');
  const fault = feedbackFault(text, messages);
  const guard = useLeaveGuard(fault !== 'blank');
  const errors = {
    blank: undefined,
    tooLong: t('fault.tooLong', { max: MAX_FEEDBACK_LENGTH }),
    queueFull: t('feedback.queueFull', { max: MAX_UNSENT_MESSAGES }),
  };

  function send(): void {
    feedback.submit(text);
    setText('');
  }

  const form = (
    <>
      {!feedback.canSend && <Notice tone="clay" message={t('feedback.notSetUp')} />}
      <TextField
        multiline
        autoCorrect
        label={t('feedback.message')}
        placeholder={t('feedback.placeholder')}
        value={text}
        error={fault && errors[fault]}
        onChangeText={setText}
        testID="feedback-text"
      />
      <View className="flex-row gap-3">
        <Hint className="flex-1">{t('feedback.noNames')}</Hint>
        <Hint
          tone={fault === 'tooLong' ? 'danger' : 'muted'}
          testID="feedback-counter"
        >{`${feedbackLength(text)} / ${MAX_FEEDBACK_LENGTH}`}</Hint>
      </View>
      <Button
        variant="solid"
        icon="send"
        label={t('feedback.send')}
        disabled={fault !== undefined}
        onPress={send}
        testID="feedback-send"
      />
    </>
  );
  const past = messages.length > 0 && (
    <Section title={t('feedback.past')}>
      <ShowMore items={[...messages].reverse()} step={10}>
        {(shown) => shown.map((message) => <MessageCard key={message.id} message={message} />)}
      </ShowMore>
    </Section>
  );

  return (
    <Screen
      title={t('feedback.title')}
      subtitle={t('feedback.subtitle')}
      onBack={navigation.goBack}
    >
      <ScrollColumns first={form} second={past} />

      <UnsavedQuestion guard={guard} />
    </Screen>
  );
}
