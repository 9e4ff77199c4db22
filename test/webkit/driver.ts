import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

// Playwright drives only its own build of WebKit. This speaks WebDriver to the system's.

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function commandsAt(address: string) {
  return async (path: string, body: object) => {
    const response = await fetch(address + path, { method: 'POST', body: JSON.stringify(body) });
    const { value } = await response.json();
    if (!response.ok) throw new Error(`${path}: ${value.error}. ${value.message}`);
    return value;
  };
}

function pageOf(send: ReturnType<typeof commandsAt>) {
  const evaluate = <Args extends unknown[], T>(
    script: (...args: Args) => T,
    ...args: Args
  ): Promise<Awaited<T>> =>
    send('/execute/sync', { script: `return (${script})(...arguments)`, args });

  /** Where a point of an element is, given in shares of its size, unless something covers it. */
  const reach = (testId: string, across: number, up: number) =>
    evaluate(
      (id, shareX, shareY) => {
        for (const element of document.querySelectorAll(`[data-testid="${id}"]`)) {
          element.scrollIntoView({ block: 'nearest' });
          const { left, bottom, width, height } = element.getBoundingClientRect();
          const [x, y] = [left + shareX * width, bottom - shareY * height].map(Math.round);
          if (element.contains(document.elementFromPoint(x, y))) return { x, y };
        }
        return null;
      },
      testId,
      across,
      up,
    );

  async function press(testId: string, across = 0.5, up = 0.5) {
    let point: object | null = null;
    // Twice the same place, so that nothing is still sliding in.
    await expect(async () => {
      const before = point;
      point = await reach(testId, across, up);
      expect(point, testId).toEqual(before ?? 'within reach');
    }).toPass({ intervals: [200], timeout: 20_000 });
    const actions = [
      { type: 'pointerMove', ...point! },
      { type: 'pointerDown', button: 0 },
      { type: 'pointerUp', button: 0 },
    ];
    await send('/actions', { actions: [{ type: 'pointer', id: 'mouse', actions }] });
  }

  function type(text: string) {
    const actions = [...text].flatMap((value) => [
      { type: 'keyDown', value },
      { type: 'keyUp', value },
    ]);
    return send('/actions', { actions: [{ type: 'key', id: 'keyboard', actions }] });
  }

  const read = (testId: string) =>
    evaluate((id) => document.querySelector(`[data-testid="${id}"]`)?.textContent ?? '', testId);

  return {
    evaluate,
    press,
    type,
    read,
    goto: (url: string) => send('/url', { url }),
    reload: () => send('/refresh', {}),
  };
}

/** Runs `story` in a new WebKit, on a screen of its own. */
export async function inWebKit(story: (page: ReturnType<typeof pageOf>) => Promise<void>) {
  const port = await freePort();
  const address = `http://127.0.0.1:${port}`;
  const driver = spawn('xvfb-run', ['--auto-servernum', 'WebKitWebDriver', `--port=${port}`], {
    stdio: 'ignore',
    detached: true,
  });
  await once(driver, 'spawn');
  try {
    await expect(() => fetch(`${address}/status`), 'WebKitWebDriver starts').toPass({
      timeout: 20_000,
    });
    const { sessionId } = await commandsAt(address)('/session', { capabilities: {} });
    await story(pageOf(commandsAt(`${address}/session/${sessionId}`)));
  } finally {
    if (driver.exitCode === null) process.kill(-driver.pid!);
  }
}
