import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Hint, Text } from '@/components/ui/Text';
import { useTextScale } from '@/components/ui/TextScale';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';

export interface TopBarProps {
  title: string;
  /** Cuts a long title short, where the subtitle gives it in full. */
  titleLines?: number;
  subtitle?: string;
  onBack?: () => void;
  action?: ReactNode;
}

export function TopBar({ title, titleLines, subtitle, onBack, action }: TopBarProps): ReactElement {
  const { t } = useWords();
  const { short, narrow } = useScreenShape();
  const enlarged = useTextScale() > 1.25;
  return (
    <View
      className={`min-h-14 flex-row items-center gap-2 bg-background-0 px-4 ${short ? 'py-1' : 'py-3'}`}
    >
      {onBack && (
        <IconButton
          icon="arrow-back"
          label={t('action.back')}
          onPress={onBack}
          testID="back"
          className="-ml-3 -mr-1"
        />
      )}
      <View className="min-h-12 flex-1 justify-center">
        <Text
          role="heading"
          variant={short || narrow || enlarged ? 'heading' : 'title'}
          numberOfLines={titleLines}
          className="text-left"
        >
          {title}
        </Text>
        {subtitle !== undefined && <Hint className="text-left">{subtitle}</Hint>}
      </View>
      {action}
    </View>
  );
}
