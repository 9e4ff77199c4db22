import { useWindowDimensions } from 'react-native';

interface ScreenShape {
  /** There is room for two columns. */
  wide: boolean;
  narrow: boolean;
  short: boolean;
  landscape: boolean;
}

export function useScreenShape(): ScreenShape {
  const { width, height } = useWindowDimensions();
  return {
    wide: width >= 720,
    narrow: width < 375,
    short: height < 700,
    landscape: width > height,
  };
}
