import { opponentIdOf } from '@/rules/lineup';
import {
  damageOf,
  idsWithStoredBalls,
  openIds,
  openOf,
  savedIds,
  savedOf,
  storedText,
  workIn,
  type App,
} from '@/test/unit/support/app';

import { logOf, sheetOf, withoutPlayers, type Log, type Sheet } from './sheets';

/**
 * What the app has promised. Each record has a list of the values that a launch may find, with
 * `undefined` for none. Asking for a change adds one, and a reported success leaves only that one.
 */
export class Model {
  open: (Log | undefined)[] = [];
  saved = new Map<string, (Sheet | undefined)[]>();
  names = new Map<string, (string | undefined)[]>();
  /** Players whose erasure was asked for. */
  leaving = new Set<string>();
  /** Players whose erasure was reported done. */
  erased = new Set<string>();

  static async of(app: App) {
    const model = new Model();
    model.believe(await recordsIn(app));
    return model;
  }

  get current() {
    return this.open.at(-1);
  }

  allowSaved(id: string, sheet: Sheet | undefined) {
    this.saved.set(id, [...(this.saved.get(id) ?? [undefined]), sheet]);
  }

  allowErasure(playerIds: string[]) {
    const isTheirs = (sheet?: Sheet) => !!sheet && playerIds.includes(sheet.playerId);
    for (const id of playerIds) {
      this.leaving.add(id);
      this.names.get(id)?.push(undefined);
    }
    for (const sheets of this.saved.values()) if (sheets.some(isTheirs)) sheets.push(undefined);
  }

  /** No write is under way and no error shows: all that is in memory counts as stored. */
  confirmMemory() {
    this.open = [this.current];
    for (const [id, names] of this.names)
      if (!this.leaving.has(id)) names.splice(0, names.length - 1);
  }

  /** Whatever the store does, a side leaves the open bout only by being saved or erased. */
  checkMemory(app: App) {
    const open = logOf(openOf(app));
    expect(orClosedIfSaved(app, [this.current, ...this.afterErasures()])).toContainEqual(open);
    if (open?.sides.length !== this.current?.sides.length) this.open.push(open);
    expect(new Set(savedIds(app)).size).toBe(savedOf(app).length);
  }

  /** Checks what a launch found, then takes it as the one truth. */
  async checkLaunch(app: App) {
    const found = await recordsIn(app);
    expect(damageOf(app)).toEqual([]);
    expect(openIds(app).filter((id) => found.saved.has(id))).toEqual([]);
    expect(idsWithStoredBalls(app).sort()).toEqual(savedIds(app).sort());
    const stored = storedText(app);
    expect([...this.erased].filter((id) => stored.includes(id))).toEqual([]);
    checkPairs(app);

    expect(orClosedIfSaved(app, [...this.open, ...this.afterErasures()])).toContainEqual(
      found.open,
    );
    checkRecords(this.saved, found.saved);
    checkRecords(this.names, found.names);
    this.believe(found);
  }

  /** What the erasures asked for may make of the open bout. */
  private afterErasures() {
    const { current } = this;
    if (!current) return [];
    const leavers = current.sides
      .map(({ playerId }) => playerId)
      .filter((id) => this.leaving.has(id));
    return [leavers, ...leavers.map((id) => [id])].map((ids) => withoutPlayers(current, ids));
  }

  private believe({ open, saved, names }: Awaited<ReturnType<typeof recordsIn>>) {
    this.open = [open];
    this.saved = new Map([...saved].map(([id, sheet]) => [id, [sheet]]));
    this.names = new Map([...names].map(([id, name]) => [id, [name]]));
    this.leaving.clear();
  }
}

async function recordsIn(app: App) {
  const work = await workIn(app);
  const saved = new Map(work.saved.map((session) => [session.id, sheetOf(session)]));
  const names = new Map(work.players.map(({ id, name }) => [id, name]));
  expect([saved.size, names.size]).toEqual([work.saved.length, work.players.length]);
  return { open: logOf(openOf(app)), saved, names };
}

/** These bouts, and also none if one of them has been saved. */
function orClosedIfSaved(app: App, logs: (Log | undefined)[]) {
  const saved = new Set(savedIds(app));
  const anySaved = logs.some((log) => log?.sides.some(({ id }) => saved.has(id)));
  return anySaved ? [...logs, undefined] : logs;
}

/** No bout of two is half saved, and no change to one session forgets the other. */
function checkPairs(app: App) {
  for (const session of savedOf(app).filter(({ pairedId }) => pairedId)) {
    const other = savedOf(app).find(({ id }) => id === session.pairedId);
    expect([other?.pairedId, other?.playerId]).toEqual([session.id, opponentIdOf(session)]);
  }
}

function checkRecords<T>(allowed: Map<string, (T | undefined)[]>, found: Map<string, T>) {
  for (const id of new Set([...allowed.keys(), ...found.keys()]))
    expect(allowed.get(id) ?? []).toContainEqual(found.get(id));
}
