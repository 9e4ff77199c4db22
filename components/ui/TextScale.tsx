import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';

const Scale = createContext(1);

// A browser tells the reader's text size through the root element rather than `fontScale`.
const BROWSER_SCALE =
  Platform.OS === 'web' ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

export const useTextScale = (): number => use(Scale);

/** Follows the reader's text size up to `max`. The app applies it itself, so layouts can follow too. */
export function TextScale({ max, children }: { max: number; children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <Scale value={Math.min(fontScale * BROWSER_SCALE, max)}>{children}</Scale>;
}
