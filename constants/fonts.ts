export const fonts = {
  regular: 'PlusJakartaSans_400Regular',
  strong: 'PlusJakartaSans_700Bold',
  clock: 'SpaceMono_700Bold',
} as const;
