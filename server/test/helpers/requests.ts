import { randomUUID } from 'node:crypto';

const APP_TIMEOUT_MS = 10_000;

export function newMessage(fields = {}) {
  return { id: randomUUID(), text: 'Merci !', createdAt: '2026-03-02T09:15:00.000Z', ...fields };
}

export function postRaw(serverUrl, body, headers = {}) {
  return fetch(`${serverUrl}/feedback`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body,
    signal: AbortSignal.timeout(APP_TIMEOUT_MS),
  });
}

export function post(serverUrl, message, headers = {}) {
  return postRaw(serverUrl, JSON.stringify(message), headers);
}
