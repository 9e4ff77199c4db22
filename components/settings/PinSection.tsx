import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Section } from '@/components/layout/Section';
import { Confirmation } from '@/components/shared/Confirmation';
import { LinkRow } from '@/components/shared/LinkRow';
import { Notice } from '@/components/shared/Notice';
import { Row } from '@/components/shared/Row';
import { RowGroup } from '@/components/shared/RowGroup';
import { Icon } from '@/components/ui/Icon';
import { Hint } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { useWords } from '@/hooks/useWords';

export function PinSection({ onChoose }: { onChoose: () => void }): ReactElement {
  const { t } = useWords();
  const { pin } = useServices();
  const { isSet, removedBy } = useStore(pin.state);
  const [removing, setRemoving] = useState(false);
  return (
    <Section title={t('pin.title')}>
      {removedBy && (
        <Notice tone="clay" icon="lock-open" message={t(`pin.removedBy.${removedBy}`)} />
      )}
      <RowGroup>
        <LinkRow
          leading={<Icon name="lock-outline" tone="primary" />}
          title={t(isSet ? 'pin.change' : 'pin.set')}
          onPress={onChoose}
          testID="choose-pin"
        />
        {isSet && (
          <Row
            tone="danger"
            leading={<Icon name="lock-open" tone="danger" />}
            title={t('pin.remove')}
            onPress={() => setRemoving(true)}
            testID="remove-pin"
          />
        )}
      </RowGroup>
      <Hint size="caption">{t(isSet ? 'pin.isOn' : 'pin.isOff')}</Hint>
      {removing && (
        <Confirmation
          title={t('pin.removeTitle')}
          message={t('pin.removeMessage')}
          actionLabel={t('pin.remove')}
          onConfirm={pin.remove}
          doneMessage={t('pin.removed')}
          onClose={() => setRemoving(false)}
        />
      )}
    </Section>
  );
}
