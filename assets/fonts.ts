import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { SpaceMono_700Bold } from '@expo-google-fonts/space-mono/700Bold';

export const fontFiles = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_700Bold,
  SpaceMono_700Bold,
  ...MaterialIcons.font,
};
