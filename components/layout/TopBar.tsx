import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { IconButton } from '@/components/ui/IconButton';
import { Hint, type TextSize } from '@/components/ui/Text';
import { useScreenShape } from '@/hooks/useScreenShape';
import { useWords } from '@/hooks/useWords';

const TITLE_SIZES: readonly TextSize[] = ['title', 'heading', 'body', 'small'];

export interface TopBarProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  leading?: ReactNode;
  action?: ReactNode;
}

export function TopBar({ title, subtitle, onBack, leading, action }: TopBarProps): ReactElement {
  const { t } = useWords();
  const { flat } = useScreenShape();
  return (
    <View
      className={`w-full max-w-page flex-row items-center gap-2 self-center px-4 ${flat ? 'py-1' : 'pb-2 pt-3'}`}
    >
      {onBack && (
        <IconButton
          icon="arrow-back-ios-new"
          label={t('action.back')}
          onPress={onBack}
          testID="back"
          className="-ml-3 -mr-2"
        />
      )}
      {leading}
      <View className="min-h-12 flex-1 justify-center">
        <FittedText role="heading" sizes={TITLE_SIZES.slice(flat ? 1 : 0)} className="text-left">
          {title}
        </FittedText>
        {!!subtitle && <Hint className="text-left">{subtitle}</Hint>}
      </View>
      {action}
    </View>
  );
}
