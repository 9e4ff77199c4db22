import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTouchPauseOnEnter } from '@/components/touch/useTouchPause';
import { useWords } from '@/hooks/useWords';

import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { DIALOG_TITLE_ID, Overlay } from './Overlay';
import { Strong } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** Choices and actions, at the bottom of the screen. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useWords();
  const { top, right, bottom, left } = useSafeAreaInsets();
  useTouchPauseOnEnter();
  return (
    <Overlay onDismiss={onClose}>
      <View
        className="flex-1 flex-col-reverse"
        style={{ marginTop: top, marginRight: right, marginLeft: left }}
      >
        <View
          className="w-full max-w-reading shrink self-center rounded-t-2xl bg-page"
          style={{ paddingBottom: bottom }}
        >
          <View className="flex-row items-center py-1.5 pl-4 pr-2">
            <Strong id={DIALOG_TITLE_ID} role="heading" size="heading" className="flex-1 text-left">
              {title}
            </Strong>
            <IconButton icon="close" label={t('action.close')} onPress={onClose} testID="cancel" />
          </View>
          <FormScrollView className="grow-0" contentContainerClassName="gap-3 px-4 pb-4">
            {children}
          </FormScrollView>
          {footer && <View className="border-t border-line-subtle px-4 py-2.5">{footer}</View>}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} className="min-h-4 grow" />
      </View>
    </Overlay>
  );
}
