import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** The user went back, and must be asked first. */
  asking: boolean;
  stay(): void;
  leave(): void;
}

/** Catches every way back: the arrow, Android's button and the browser's. */
export function useLeaveGuard(active: boolean, onAsking?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  const leaving = useRef(false);

  usePreventRemove(active, ({ data }) => {
    if (leaving.current) return navigation.dispatch(data.action);
    setAsking(true);
    onAsking?.();
  });

  return {
    asking,
    stay: () => setAsking(false),
    leave() {
      if (leaving.current) return;
      leaving.current = true;
      setAsking(false);
      navigation.goBack();
    },
  };
}
