import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';

export const TAB_NAMES = ['Home', 'Players', 'History', 'Progress', 'Settings'] as const;
type TabName = (typeof TAB_NAMES)[number];

const ICONS: Record<TabName, IconName> = {
  Home: 'home',
  Players: 'people',
  History: 'history',
  Progress: 'show-chart',
  Settings: 'settings',
};

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  onOpen: (name: TabName) => void;
}

export const TabButton = memo(function TabButton({
  name,
  selected,
  onOpen,
}: TabButtonProps): ReactElement {
  const { t } = useWords();
  const { wide } = useScreenShape();
  const tone = selected ? 'primary' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      onPress={() => onOpen(name)}
      testID={`tab-${name.toLowerCase()}`}
      className={`h-14 items-center justify-center active:bg-primary-100 ${wide ? 'flex-1 flex-row gap-2' : 'grow gap-0.5'} ${selected ? 'bg-primary-50' : ''}`}
    >
      <Icon name={ICONS[name]} tone={tone} size={24} />
      <Text variant={wide ? 'small' : 'caption'} tone={tone}>
        {t(`tab.${name}`)}
      </Text>
    </Pressable>
  );
});
