import { registerRootComponent } from 'expo';

import { createApp } from '@/app/root';
import { createDevice } from '@/device/device';
import { createFeedbackSender } from '@/device/feedback-sender';
import { keepFilesOffline } from '@/device/offline';

const device = {
  ...createDevice(),
  feedbackSender: createFeedbackSender(process.env.EXPO_PUBLIC_FEEDBACK_URL),
};

registerRootComponent(createApp(device));
keepFilesOffline(device.log);
