export const LANGUAGES = ['fr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export const languageFor = (deviceCode: string | null): Language =>
  deviceCode === 'fr' ? 'fr' : 'en';
