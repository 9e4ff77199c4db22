import type { Device } from '@/services/ports';

/** A phone app already holds all its files. A browser's way is in offline.web.ts. */
export const keepFilesOffline: (log: Device['log']) => void = () => undefined;
