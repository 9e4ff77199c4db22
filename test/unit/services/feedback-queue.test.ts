import { FeedbackRefused, type OutgoingFeedback } from '@/services/ports';
import {
  failWrites,
  launch,
  mendWrites,
  relaunch,
  settle,
  storedText,
  type App,
} from '@/test/unit/support/app';

const send = jest.fn<Promise<'sent'>, [OutgoingFeedback]>();
let app: App;

const messagesOf = ({ feedback }: App) => feedback.state.getState();
const statuses = () => messagesOf(app).map(({ status }) => status);
const textsTried = () => send.mock.calls.map(([{ text }]) => text);

async function submit(...texts: string[]) {
  texts.forEach(app.feedback.submit);
  await settle();
}

async function submitOffline(...texts: string[]) {
  send.mockRejectedValue(new Error('Offline'));
  await submit(...texts);
  send.mockReset().mockResolvedValue('sent');
}

beforeEach(async () => {
  send.mockReset().mockResolvedValue('sent');
  app = await launch(undefined, { feedbackSender: { send } });
});

it('sends the id, the trimmed text and the date, and nothing else', async () => {
  await submit(' Merci !\n');
  const { id, createdAt } = messagesOf(app)[0]!;
  expect(send.mock.calls).toStrictEqual([[{ id, text: 'Merci !', createdAt }]]);
  expect(statuses()).toEqual(['sent']);
});

it('stores a message before it sends it', async () => {
  let storedWhenSent = '';
  send.mockImplementation(async () => {
    storedWhenSent = storedText(app);
    return 'sent';
  });
  await submit('An idea');
  expect(storedWhenSent).toContain('An idea');
});

it('holds a message that could not be stored until Retry stores it', async () => {
  failWrites(app);
  await submit('one');
  expect(textsTried()).toEqual([]);
  mendWrites(app);
  await app.storage.queue.retry();
  await settle();
  expect(textsTried()).toEqual(['one']);
});

it.each(['network', 'activity'] as const)(
  'sends the queue in order when the %s is back',
  async (signal) => {
    await submitOffline('one', 'two', 'three');
    app.device[signal].emit(false);
    await settle();
    expect(statuses()).toEqual(['queued', 'queued', 'queued']);
    app.device[signal].emit(true);
    await settle();
    expect(textsTried()).toEqual(['one', 'two', 'three']);
  },
);

it('sends at the next launch only what was still queued', async () => {
  await submit('one');
  await submitOffline('two');
  expect((await relaunch(app)).device.noticed.delivered).toMatchObject([{ text: 'two' }]);
});

it('lets no message overtake one that got no answer', async () => {
  await submitOffline('one', 'two');
  send.mockRejectedValueOnce(new Error('Timeout'));
  app.device.network.emit(true);
  await settle();
  expect(textsTried()).toEqual(['one']);
});

it('sends one at a time and nothing twice when triggers overlap', async () => {
  let answer = () => {};
  send.mockReturnValueOnce(new Promise((resolve) => (answer = () => resolve('sent'))));
  await submit('one');
  app.device.network.emit(true);
  app.device.activity.emit(true);
  await submit('two');
  expect(textsTried()).toEqual(['one']);
  answer();
  await settle();
  expect(textsTried()).toEqual(['one', 'two']);
});

describe('a refused message', () => {
  beforeEach(async () => {
    send.mockRejectedValueOnce(new FeedbackRefused('400 Bad Request'));
    await submit('one', 'two');
  });

  it('fails with the reason, and holds up no other', () => {
    expect(messagesOf(app)).toMatchObject([
      { status: 'failed', error: '400 Bad Request' },
      { status: 'sent' },
    ]);
  });

  it('is not sent again unasked', async () => {
    expect((await relaunch(app)).device.noticed.delivered).toEqual([]);
  });

  it('goes with the same id on "Try again"', async () => {
    app.feedback.tryAgain(messagesOf(app)[0]!.id);
    await settle();
    expect(send.mock.calls[2]).toEqual(send.mock.calls[0]);
    expect(messagesOf(app)[0]).toMatchObject({ status: 'sent', error: undefined });
  });
});

it('keeps messages queued in a build with no endpoint', async () => {
  app = await launch(undefined, { feedbackSender: undefined });
  await submit('one');
  expect([app.feedback.canSend, statuses()]).toEqual([false, ['queued']]);
});
