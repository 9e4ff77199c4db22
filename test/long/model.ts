import {
  idsWithStoredBalls,
  savedIds,
  storedText,
  workIn,
  type App,
} from '@/test/unit/support/app';

/** A session is its player and the x of each ball. */
export interface Sheet {
  id: string;
  playerId: string;
  balls: (number | undefined)[];
}

export const sheetOf = (session: {
  id: string;
  playerId: string;
  impacts: readonly { x?: number }[];
}): Sheet => ({
  id: session.id,
  playerId: session.playerId,
  balls: session.impacts.map(({ x }) => x),
});

/**
 * What the app has promised. Each record has a list of the values that a launch may find, with
 * `undefined` for none. Asking for a change adds one, and a reported success leaves only that one.
 */
export class Model {
  open: (Sheet | undefined)[] = [undefined];
  saved = new Map<string, (Sheet | undefined)[]>();
  names = new Map<string, (string | undefined)[]>();
  /** Players whose erasure was asked for. */
  leaving = new Set<string>();
  /** Players whose erasure was reported done. */
  erased = new Set<string>();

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
    if (isTheirs(this.current)) this.open.unshift(undefined);
  }

  /** No write is under way and no error shows: all that is in memory counts as stored. */
  confirmMemory() {
    this.open = [this.current];
    for (const [id, names] of this.names)
      if (!this.leaving.has(id)) names.splice(0, names.length - 1);
  }

  /** Checks what a launch found, then takes it as the one truth. */
  async checkLaunch(app: App) {
    const work = await workIn(app);
    const open = work.open && sheetOf(work.open);
    const saved = new Map(work.saved.map((session) => [session.id, sheetOf(session)]));
    const names = new Map(work.players.map(({ id, name }) => [id, name]));

    expect(app.storage.unreadable.getState()).toEqual([]);
    expect([saved.size, names.size]).toEqual([work.saved.length, work.players.length]);
    expect(savedIds(app)).not.toContain(open?.id);
    expect(idsWithStoredBalls(app).sort()).toEqual(savedIds(app).sort());
    const stored = storedText(app);
    expect([...this.erased].filter((id) => stored.includes(id))).toEqual([]);

    const unlessSaved = (sheet?: Sheet) => (sheet && saved.has(sheet.id) ? undefined : sheet);
    expect(this.open.map(unlessSaved)).toContainEqual(open);
    this.open = [open];
    this.saved = checkRecords(this.saved, saved);
    this.names = checkRecords(this.names, names);
    this.leaving.clear();
  }
}

function checkRecords<T>(allowed: Map<string, (T | undefined)[]>, found: Map<string, T>) {
  for (const id of new Set([...allowed.keys(), ...found.keys()]))
    expect(allowed.get(id) ?? []).toContainEqual(found.get(id));
  return new Map([...found].map(([id, value]) => [id, [value]]));
}
