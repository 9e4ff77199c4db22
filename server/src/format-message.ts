import type { StoredMessage } from './message';

/** Characters that drive a terminal, break a line or reorder what it shows. */
const CONTROL_CHARACTERS = /[\p{Control}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

export function formatMessage({ id, text, createdAt, receivedAt }: StoredMessage): string {
  const heading = `${receivedAt.toISOString()}  ${id}  (device clock: ${createdAt})`;
  // Indented, so that a text cannot pass for another message's heading.
  const lines = text.split(/\r?\n/).map((line) => `    ${line}`);
  return [heading, ...lines].map(escapeControlCharacters).join('\n');
}

function escapeControlCharacters(line: string): string {
  return line.replace(
    CONTROL_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
