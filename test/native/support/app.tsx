import { act, renderAsync, screen } from '@testing-library/react-native';

import { createApp } from '@/app/root';
import type { Device } from '@/services/ports';
import { openServices, type Services } from '@/services/services';
import { createStandInDevice } from '@/test/stand-ins/device';

import { settle } from './user';

type StandIn = ReturnType<typeof createStandInDevice>;

export type Preparation = (services: Services) => unknown;

let App: ReturnType<typeof createApp>;

async function mount() {
  await renderAsync(<App />);
  await settle();
}

/** Opens the app, on a device where `prepare` has first stored what the test needs. */
export async function launch(prepare?: Preparation, parts?: Partial<Device>) {
  const device = createStandInDevice(parts);
  if (prepare) {
    const { store, secrets } = device;
    await prepare(await openServices(createStandInDevice({ store, secrets })));
    await jest.advanceTimersByTimeAsync(0);
  }
  App = createApp(device);
  await mount();
  return device;
}

/** As when Android recreates its activity: the views go, and the JavaScript lives on. */
export async function mountAgain() {
  await screen.unmountAsync();
  await mount();
}

/** Only what was stored survives. */
export async function killAndRelaunch({ store, secrets }: Device) {
  await screen.unmountAsync();
  jest.clearAllTimers();
  return launch(undefined, { store, secrets });
}

export async function visitAnotherApp({ activity }: StandIn, seconds: number) {
  await act(async () => {
    activity.emit(false);
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    activity.emit(true);
  });
}
