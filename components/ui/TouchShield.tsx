import {
  createContext,
  use,
  useLayoutEffect,
  useEffect,
  useReducer,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { DOUBLE_TAP_MS } from '@/constants/timing';

const RaiseShield = createContext<(() => void) | undefined>(undefined);

/** When the caller goes away, the second touch of a double tap must not hit what lay under it. */
export function useShieldOnExit(): void {
  const raise = use(RaiseShield);
  useLayoutEffect(() => raise, [raise]);
}

export function TouchShield({ children }: { children: ReactNode }): ReactElement {
  const [timesRaised, raise] = useReducer((times: number) => times + 1, 0);
  const [timesLowered, setTimesLowered] = useState(0);

  useEffect(() => {
    if (timesRaised === 0) return;
    const timer = setTimeout(() => setTimesLowered(timesRaised), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [timesRaised]);

  return (
    <RaiseShield value={raise}>
      {children}
      {timesRaised > timesLowered && (
        <View collapsable={false} testID="touch-shield" className="absolute inset-0" />
      )}
    </RaiseShield>
  );
}
