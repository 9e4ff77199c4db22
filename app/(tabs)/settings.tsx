import { useState, type ReactElement } from 'react';

import { InstallSection } from '@/components/install';
import { Columns } from '@/components/layout/Columns';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { ChoosePin } from '@/components/pin/ChoosePin';
import { GuardedScreen } from '@/components/pin/Guarded';
import { DeletedPlayers } from '@/components/players/DeletedPlayers';
import { About } from '@/components/settings/About';
import { ClassesSection } from '@/components/settings/ClassesSection';
import { PinSection } from '@/components/settings/PinSection';
import { Preferences } from '@/components/settings/Preferences';
import { useWords } from '@/hooks/useWords';

export function SettingsTab(): ReactElement {
  const { t } = useWords();
  const [choosingPin, setChoosingPin] = useState(false);
  return (
    <>
      <GuardedScreen title={t('tab.Settings')} subtitle={t('settings.subtitle')}>
        <ScrollBody>
          <Columns
            first={
              <>
                <Preferences />
                <PinSection onChoose={() => setChoosingPin(true)} />
                <InstallSection />
              </>
            }
            second={
              <>
                <ClassesSection />
                <DeletedPlayers />
                <About />
              </>
            }
          />
        </ScrollBody>
      </GuardedScreen>
      {choosingPin && <ChoosePin onClose={() => setChoosingPin(false)} />}
    </>
  );
}
