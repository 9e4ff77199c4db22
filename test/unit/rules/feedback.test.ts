import { feedbackFault, withoutOldestSent, type FeedbackMessage } from '@/rules/feedback';
import { onDay } from '@/test/unit/support/play';

const messages = (length: number, status: FeedbackMessage['status']) =>
  Array.from({ length }, (_, n) => ({ id: status + n, text: 'Hi', createdAt: onDay(1), status }));

it('refuses a blank message', () => {
  expect(feedbackFault(' \n ', [])).toBe('blank');
});

it.each(['a', '🏓'])('takes 1,000 of %p, and no more', (letter) => {
  expect(feedbackFault(` ${letter.repeat(1000)}\n`, [])).toBeUndefined();
  expect(feedbackFault(letter.repeat(1001), [])).toBe('tooLong');
});

it('refuses a message while 100 are unsent', () => {
  const waiting = messages(99, 'queued');
  expect(feedbackFault('Hi', [...waiting, ...messages(1, 'sent')])).toBeUndefined();
  expect(feedbackFault('Hi', [...waiting, ...messages(1, 'failed')])).toBe('queueFull');
});

it('keeps the latest 50 sent messages, and every unsent one', () => {
  const unsent = [...messages(1, 'failed'), ...messages(1, 'queued')];
  const sent = messages(53, 'sent');
  expect(withoutOldestSent([...unsent, ...sent])).toEqual([...unsent, ...sent.slice(3)]);
});
