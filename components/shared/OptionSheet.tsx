import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';

import { CheckableRow } from './Row';
import { RowGroup } from './RowGroup';
import { ShowMore } from './ShowMore';

export interface OptionsProps<Option> {
  title: string;
  options: readonly Option[];
  chosen: Option | undefined;
  nameOf: (option: Option) => string;
  detailOf?: (option: Option) => string;
  onChoose: (option: NoInfer<Option>) => void;
  /** Names the choice in its test ids. */
  subject: string;
}

export function OptionSheet<Option>({
  title,
  options,
  chosen,
  nameOf,
  detailOf,
  onChoose,
  subject,
  onClose,
}: OptionsProps<Option> & { onClose: () => void }): ReactElement {
  function choose(option: Option): void {
    onChoose(option);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ShowMore items={options} step={24}>
        {(shown) => (
          <RowGroup role="radiogroup" aria-label={title}>
            {shown.map((option, index) => (
              <CheckableRow
                key={index}
                role="radio"
                title={nameOf(option)}
                subtitle={detailOf?.(option)}
                checked={option === chosen}
                trailing={option === chosen && <Icon name="check" tone="primary" />}
                onPress={() => choose(option)}
                testID={`${subject}-option`}
              />
            ))}
          </RowGroup>
        )}
      </ShowMore>
    </Sheet>
  );
}
