import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Confirmation } from '@/components/shared/Confirmation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Hint } from '@/components/ui/Text';
import { usePinIsSet } from '@/hooks/usePin';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

export function PinSection({ onChoose }: { onChoose: () => void }): ReactElement {
  const { t } = useWords();
  const { pin } = useServices();
  const isSet = usePinIsSet();
  const [removing, setRemoving] = useState(false);
  return (
    <Section title={t('pin.title')}>
      <Card className="gap-3">
        <Hint>{t(isSet ? 'pin.isOn' : 'pin.isOff')}</Hint>
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant={isSet ? 'outline' : 'solid'}
            icon="lock-outline"
            label={t(isSet ? 'pin.change' : 'pin.set')}
            onPress={onChoose}
            testID="choose-pin"
            className="grow"
          />
          {isSet && (
            <Button
              variant="caution"
              label={t('pin.remove')}
              onPress={() => setRemoving(true)}
              testID="remove-pin"
              className="grow"
            />
          )}
        </View>
      </Card>
      {removing && (
        <Confirmation
          title={t('pin.removeTitle')}
          message={t('pin.removeMessage')}
          actionLabel={t('pin.remove')}
          onConfirm={pin.remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </Section>
  );
}
