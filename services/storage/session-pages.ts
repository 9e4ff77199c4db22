import { uniqueById } from '@/rules/collections';
import type { Session } from '@/rules/session';

import { applyChange, type Change } from './change';
import { sessionCodec } from './codecs/sessions';
import { decodeParts, writePart, type DecodedPart, type Definition } from './parts';
import type { Storage } from './storage';
import type { Writer } from './write-queue';

const SESSIONS_PER_PAGE = 200;
const PAGES: Definition<Session> = { name: 'sessions', codec: sessionCodec };

type Page = DecodedPart<Session>;

/** Sessions are only ever added at the end, so their place is the order of play. */
export interface SessionPages {
  all(): Session[];
  /** In one write, so that a bout's sessions are stored together or not at all. */
  append(writer: Writer, sessions: readonly Session[]): Promise<void>;
  change(writer: Writer, change: Change<Session>): Promise<void>;
  dropSetAside(writer: Writer): Promise<void>;
  /** Undoes each failed write, since on iOS it may have landed all the same. */
  restore(writer: Writer): Promise<void>;
}

/** A pair shares a page, so a session whose partner is not among these has lost it. */
function unpairLoners(sessions: readonly Session[]): Session[] {
  const ids = new Set(sessions.map(({ id }) => id));
  return sessions.map((session) =>
    !session.pairedId || ids.has(session.pairedId) ? session : { ...session, pairedId: undefined },
  );
}

export async function openSessionPages(storage: Storage): Promise<SessionPages> {
  const found = decodeParts(storage, PAGES, await storage.fetchSessionPages());
  const pages = new Map(found.readable.map((page) => [page.number, page]));
  const doubtful = new Set<number>();

  const pageAt = (number: number): Page =>
    pages.get(number) ?? { number, records: [], setAside: [] };

  async function write(writer: Writer, page: Page): Promise<void> {
    doubtful.add(page.number);
    await writePart(writer, PAGES, page);
    doubtful.delete(page.number);
    pages.set(page.number, page);
  }

  // A task for each page, so that a session which starts meanwhile waits for one page at most.
  async function storeUpgraded(): Promise<void> {
    for (const number of found.upgraded) {
      const store = (writer: Writer): Promise<void> => writePart(writer, PAGES, pageAt(number));
      // A page says the same in either format, so the rest can wait for another launch.
      if (!(await storage.queue.run('upgrade', store))) return;
    }
  }
  void storeUpgraded();

  return {
    all: () => uniqueById([...pages.values()].flatMap(({ records }) => records)),
    append(writer, sessions) {
      const last = pageAt(Math.max(found.newest, ...pages.keys()));
      const hasRoom = last.records.length + sessions.length <= SESSIONS_PER_PAGE;
      const page = hasRoom ? last : pageAt(last.number + 1);
      return write(writer, { ...page, records: [...page.records, ...sessions] });
    },
    async change(writer, change) {
      for (const page of pages.values()) {
        const changed = applyChange(page.records, change);
        if (changed) await write(writer, { ...page, records: unpairLoners(changed) });
      }
    },
    async dropSetAside(writer) {
      for (const page of pages.values())
        if (page.setAside.length > 0) await write(writer, { ...page, setAside: [] });
    },
    async restore(writer) {
      for (const number of doubtful) await write(writer, pageAt(number));
    },
  };
}
