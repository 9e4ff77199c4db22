import { FeedbackRefused, type OutgoingFeedback } from '@/services/ports';
import {
  failWrites,
  launch,
  mendAndRetry,
  relaunch,
  settle,
  storedText,
  type App,
} from '@/test/unit/support/app';

const send = jest.fn<Promise<'sent'>, [OutgoingFeedback]>();
let app: App;

const messagesOf = ({ feedback }: App) => feedback.state.getState();
const firstId = () => messagesOf(app)[0]!.id;
const delivery = () => app.feedback.delivery.getState();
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

/** Gives a function that lets the answer through. */
function holdNextAnswer() {
  let answer = () => {};
  send.mockReturnValueOnce(new Promise((resolve) => (answer = () => resolve('sent'))));
  return answer;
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
  await mendAndRetry(app);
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
  await relaunch(app);
  expect(textsTried()).toEqual(['two']);
});

it('lets no message overtake one that got no answer', async () => {
  await submitOffline('one', 'two');
  send.mockRejectedValueOnce(new Error('Timeout'));
  app.device.network.emit(true);
  await settle();
  expect(textsTried()).toEqual(['one']);
});

it('sends one at a time and nothing twice when triggers overlap', async () => {
  const answer = holdNextAnswer();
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
    send.mockRejectedValueOnce(new FeedbackRefused(400));
    await submit('one', 'two');
  });

  it('fails with the status, and holds up no other', () => {
    expect(messagesOf(app)).toMatchObject([
      { status: 'failed', refusedWith: 400 },
      { status: 'sent' },
    ]);
  });

  it('is not sent again unasked', async () => {
    await relaunch(app);
    expect(textsTried()).toEqual(['one', 'two']);
  });

  it('goes with the same id on "Try again"', async () => {
    app.feedback.sendNow(firstId());
    await settle();
    expect(send.mock.calls[2]).toEqual(send.mock.calls[0]);
    expect(messagesOf(app)[0]).toMatchObject({ status: 'sent', refusedWith: undefined });
  });
});

describe('the delivery state', () => {
  it('follows the network', async () => {
    app.device.network.emit(false);
    await submitOffline('one');
    expect(delivery()).toEqual({ online: false, sending: false });
    app.device.network.emit(true);
    expect(delivery().online).toBe(true);
  });

  it('is sending until the endpoint answers', async () => {
    const answer = holdNextAnswer();
    await submit('one');
    expect(delivery()).toEqual({ online: true, sending: true });
    answer();
    await settle();
    expect(delivery()).toEqual({ online: true, sending: false });
  });

  it('stays online when the endpoint is down, and the cause is logged', async () => {
    const cause = new Error('503');
    send.mockRejectedValue(cause);
    await submit('one');
    expect([statuses(), delivery()]).toEqual([['queued'], { online: true, sending: false }]);
    expect(app.device.logged).toMatchObject([{ cause }]);
  });
});

describe('"Send now"', () => {
  it('tries a queued message at once', async () => {
    await submitOffline('one');
    app.feedback.sendNow(firstId());
    await settle();
    expect([textsTried(), statuses()]).toEqual([['one'], ['sent']]);
  });

  it('does not send again a message that has just gone', async () => {
    await submit('one');
    app.feedback.sendNow(firstId());
    await settle();
    expect([textsTried(), statuses()]).toEqual([['one'], ['sent']]);
  });
});

describe('a removed message', () => {
  it('leaves the store, and is never sent', async () => {
    await submitOffline('A regret', 'An idea');
    app.feedback.remove(firstId());
    expect(storedText(await relaunch(app))).not.toContain('A regret');
    expect(textsTried()).toEqual(['An idea']);
  });

  it('is not sent if it was still waiting for the store', async () => {
    let finishWrite = () => {};
    const hanging = new Promise<'done'>((resolve) => (finishWrite = () => resolve('done')));
    app.store.outcomeOf = () => hanging;
    await submit('A regret', 'An idea');
    app.feedback.remove(firstId());
    finishWrite();
    await settle();
    expect(textsTried()).toEqual(['An idea']);
  });

  it('does not come back when its answer arrives', async () => {
    const answer = holdNextAnswer();
    await submit('one');
    app.feedback.remove(firstId());
    answer();
    expect(messagesOf(await relaunch(app))).toEqual([]);
  });
});

it('keeps messages queued in a build with no endpoint', async () => {
  app = await launch(undefined, { feedbackSender: undefined });
  await submit('one');
  expect([app.feedback.canSend, statuses()]).toEqual([false, ['queued']]);
});
