import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Section } from '@/components/layout/Section';
import { ChoosePin } from '@/components/pin/ChoosePin';
import { LinkRow } from '@/components/shared/LinkRow';
import { OptionSheet } from '@/components/shared/OptionSheet';
import { RowGroup } from '@/components/shared/RowGroup';
import { useTouchPauseOnExit } from '@/components/touch/useTouchPause';
import { Icon } from '@/components/ui/Icon';
import { Strong } from '@/components/ui/Text';
import { usePinIsSet } from '@/hooks/usePin';
import { useActivePlayers } from '@/hooks/usePlayers';
import { useServices } from '@/hooks/useServices';
import { useSetting } from '@/hooks/useSetting';
import { useWords } from '@/hooks/useWords';
import { SCORER_TYPES, type ScorerType } from '@/rules/scorers';

function StepMark({
  number,
  done,
  next,
}: {
  number: number;
  done: boolean;
  next: boolean;
}): ReactElement {
  const pendingGround = next ? 'bg-primary' : 'bg-primary-tint';
  return (
    <View
      className={`h-8 w-8 items-center justify-center rounded-full ${done ? 'bg-sage-tint' : pendingGround}`}
    >
      {done ? (
        <Icon name="check" tone="sage" />
      ) : (
        <Strong size="small" tone={next ? 'inverse' : 'primary'}>
          {number}
        </Strong>
      )}
    </View>
  );
}

function useAnyZonesSaved(): boolean {
  const { classes } = useServices();
  const allDrills = [
    useStore(classes.defaults),
    ...useStore(classes.state).map(({ drills }) => drills),
  ];
  return allDrills.some((drills) => Object.values(drills).some(({ zones }) => zones?.updatedAt));
}

interface FirstStepsProps {
  onAddClass: () => void;
  onSetZones: (scorer: ScorerType) => void;
}

/** What a teacher does before the first lesson. It goes once all is done, or when it is hidden. */
export function FirstSteps({ onAddClass, onSetZones }: FirstStepsProps): ReactElement {
  const { t } = useWords();
  const { lock } = useServices().pin;
  const [hidden, setHidden] = useSetting('checklistHidden');
  const [asking, ask] = useState<'scorer' | 'pin'>();
  const count = useActivePlayers().length;
  const steps = [
    { name: 'class', done: count > 0, onPress: onAddClass },
    { name: 'zones', done: useAnyZonesSaved(), onPress: () => ask('scorer') },
    { name: 'pin', done: usePinIsSet(), onPress: () => ask('pin') },
  ] as const;
  const next = steps.find(({ done }) => !done);
  // Hiding the list moves a scorer under the finger.
  useTouchPauseOnExit(String(hidden));

  // Pupils take the device on Home, so it must not stay unlocked there.
  function closePinDialog(): void {
    ask(undefined);
    lock.close();
  }

  return (
    <>
      {next && !hidden && (
        <Section
          title={t('firstSteps.title')}
          link={{ label: t('action.hide'), onPress: () => setHidden(true), testID: 'hide-steps' }}
        >
          <RowGroup>
            {steps.map(({ name, done, onPress }, index) => (
              <LinkRow
                key={name}
                leading={<StepMark number={index + 1} done={done} next={name === next.name} />}
                title={t(`firstSteps.${name}.title`)}
                subtitle={t(`firstSteps.${name}.${done ? 'done' : 'hint'}`, { count })}
                onPress={onPress}
                testID={`step-${name}`}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {asking === 'scorer' && (
        <OptionSheet
          subject="scorer"
          title={t('firstSteps.zones.title')}
          options={SCORER_TYPES}
          chosen={undefined}
          nameOf={(scorer) => t(`scorer.${scorer}.name`)}
          detailOf={(scorer) => t(`scorer.${scorer}.aim`)}
          onChoose={onSetZones}
          onClose={() => ask(undefined)}
        />
      )}
      {asking === 'pin' && <ChoosePin onClose={closePinDialog} />}
    </>
  );
}
