import { createDevice } from '@/device/device';
import type { Device } from '@/services/ports';
import { createStandInSender } from '@/test/stand-ins/feedback-sender';

/** The real device, but feedback goes to the console. */
export function createDevDevice(): Device {
  const device = createDevice();
  const feedbackSender = createStandInSender(device.network, (message) =>
    console.info('Feedback delivered:', JSON.stringify(message)),
  );
  return { ...device, feedbackSender };
}
