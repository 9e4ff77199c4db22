import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from './Icon';
import { Strong } from './Text';

const SHOWN_FOR_MS = 3000;

interface Toast {
  message: string;
}

const ShowToast = createContext<(toast?: Toast) => void>(() => undefined);

/** Gives a function that briefly confirms an action. Called with nothing, it clears the toast. */
export const useToast = (): ((toast?: Toast) => void) => use(ShowToast);

export function ToastHost({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ShowToast value={setToast}>
      {children}
      <View
        role="status"
        className="absolute inset-x-4 bottom-20 items-center"
        style={{ pointerEvents: 'none' }}
      >
        {toast && (
          <View
            testID="toast"
            className="max-w-full flex-row items-center gap-2 rounded-3xl bg-ink px-4 py-2.5"
          >
            <Icon name="check" tone="inverse" />
            <Strong size="small" tone="inverse" className="shrink">
              {toast.message}
            </Strong>
          </View>
        )}
      </View>
    </ShowToast>
  );
}
