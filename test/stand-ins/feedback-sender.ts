import type { FeedbackSender, Network, OutgoingFeedback } from '@/services/ports';

/** Delivers to `onDelivered` while the network is up, and sends nothing anywhere. */
export function createStandInSender(
  network: Network,
  onDelivered: (message: OutgoingFeedback) => void,
): FeedbackSender {
  let online = true;
  network.onChange((connected) => (online = connected));
  return {
    async send(message) {
      if (!online) throw new Error('Offline');
      onDelivered(message);
      return 'sent';
    },
  };
}
