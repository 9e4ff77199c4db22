import type { Device } from '@/services/ports';

// The worker downloads every file, which must not compete with the first screen.
const AFTER_LOAD_MS = 1000;

/** Registers the service worker that an exported page names. A development server's names none. */
export function keepFilesOffline(log: Device['log']): void {
  const address = document.querySelector<HTMLMetaElement>('meta[name=service-worker]')?.content;
  // Plain HTTP has no service workers.
  if (!address || !('serviceWorker' in navigator)) return;

  const register = (): void =>
    void navigator.serviceWorker
      .register(address)
      .catch((error) => log('Could not keep the app for offline use', error));
  addEventListener('load', () => setTimeout(register, AFTER_LOAD_MS));
}
