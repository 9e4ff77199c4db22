import { useWindowDimensions } from 'react-native';

interface ScreenShape {
  /** There is room for two columns. */
  wide: boolean;
  narrow: boolean;
  landscape: boolean;
  /** A phone on its side. */
  flat: boolean;
  /** Large whichever way it is held. */
  tablet: boolean;
}

export function useScreenShape(): ScreenShape {
  const { width, height } = useWindowDimensions();
  return {
    wide: width >= 720,
    narrow: width < 375,
    landscape: width > height,
    flat: width > height && height < 600,
    tablet: Math.min(width, height) >= 600,
  };
}
