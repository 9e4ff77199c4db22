import { describeError } from './describe-error';
import { formatMessage } from './format-message';
import { readDatabaseUrl } from './settings';
import { FeedbackStore } from './store';

try {
  const store = new FeedbackStore(readDatabaseUrl(process.env));
  const messages = await store.list().finally(() => store.close());
  console.log(messages.map(formatMessage).join('\n\n') || 'No messages yet.');
} catch (error) {
  console.error(`The messages cannot be read. ${describeError(error)}`);
  process.exitCode = 1;
}
