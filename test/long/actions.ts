import type { Random } from '@/dev/sample/random';
import type { Erasure } from '@/services/school-year';
import { addPupil, isFailing, openOf, savedOf, settle, type App } from '@/test/unit/support/app';
import { planOf, times } from '@/test/unit/support/play';

import type { Model, Sheet } from './model';

export interface Run {
  app: App;
  model: Model;
  random: Random;
}

export const pick = <T>(random: Random, among: readonly T[]) =>
  among[Math.floor(random() * among.length)];

const anyPupil = ({ app, model, random }: Run) =>
  pick(
    random,
    app.players.state.getState().filter(({ id }) => !model.leaving.has(id)),
  );

const isPlaying = ({ app }: Run) => openOf(app) && openOf(app)?.state !== 'finished';

function changeOpen({ model }: Run, change: (sheet: Sheet) => Partial<Sheet>) {
  const sheet = { ...model.current!, ...change(model.current!) };
  model.open.push(sheet);
  // A Save that failed may yet be retried.
  if (model.saved.has(sheet.id)) model.allowSaved(sheet.id, sheet);
}

function add({ app, model, random }: Run) {
  const name = `Pupil ${model.names.size}`;
  model.names.set(addPupil(app, name, pick(random, ['3A', '4B', '5C'])), [undefined, name]);
}

function start(run: Run) {
  const playerId = anyPupil(run)?.id;
  if (!playerId || run.model.current) return;
  run.app.live.start(planOf('side', { playerId }));
  run.model.open.push({ id: openOf(run.app)!.id, playerId, balls: [] });
}

function tap(run: Run) {
  if (!isPlaying(run)) return;
  const x = Math.floor(run.random() * 1100) / 1000;
  run.app.live.resume();
  run.app.live.tap({ x, y: 0.5 });
  changeOpen(run, ({ balls }) => ({ balls: [...balls, x] }));
}

function undo(run: Run) {
  if (!isPlaying(run)) return;
  run.app.live.undo();
  changeOpen(run, ({ balls }) => ({ balls: balls.slice(0, -1) }));
}

const pause = ({ app }: Run) => app.live.pause();

function reassign(run: Run) {
  const playerId = anyPupil(run)?.id;
  if (!playerId || !run.model.current) return;
  run.app.live.reassign(playerId);
  changeOpen(run, () => ({ playerId }));
}

function discard({ app, model }: Run) {
  app.live.discard();
  model.open.push(undefined);
}

async function save({ app, model }: Run) {
  const sheet = model.current;
  if (!sheet || model.leaving.has(sheet.playerId)) return;
  app.live.end();
  model.allowSaved(sheet.id, sheet);
  if (await app.live.save()) model.saved.set(sheet.id, [sheet]);
}

async function move(run: Run) {
  const { app, model, random } = run;
  const [id, playerId] = [pick(random, savedOf(app))?.id, anyPupil(run)?.id];
  if (!id || !playerId) return;
  const sheet = { ...model.saved.get(id)!.findLast(Boolean)!, playerId };
  model.allowSaved(id, sheet);
  if (await app.sessions.move(id, playerId)) model.saved.set(id, [sheet]);
}

async function remove({ app, model, random }: Run) {
  const id = pick(random, savedOf(app))?.id;
  if (!id) return;
  model.allowSaved(id, undefined);
  if (await app.sessions.remove(id)) model.saved.set(id, [undefined]);
}

async function erase(run: Run) {
  const { app, model, random } = run;
  const chosen = anyPupil(run);
  if (!chosen?.className) return;
  const { className } = chosen;
  const all = app.players.state.getState();
  const [erasure, pupils] = pick<[Erasure, typeof all]>(random, [
    [{ of: 'player', playerId: chosen.id }, [chosen]],
    [{ of: 'class', className }, all.filter((pupil) => pupil.className === className)],
  ])!;
  const ids = pupils.map(({ id }) => id);
  model.allowErasure(ids);
  if (await app.schoolYear.erase(erasure)) for (const id of ids) model.erased.add(id);
}

const retry = ({ app }: Run) => app.storage.queue.retry();

async function rest({ app, model }: Run) {
  await settle();
  // Never ends if the app was killed meanwhile.
  await app.storage.queue.run('rest', async () => {});
  if (!isFailing(app)) model.confirmMemory();
}

/** Each does the same to the app and to the model. The commoner ones are listed more often. */
export const ACTIONS: ((run: Run) => unknown)[] = [
  ...times(10, tap),
  ...times(4, [start, rest]).flat(),
  ...times(3, [add, save]).flat(),
  ...times(2, [undo, move, retry]).flat(),
  ...[pause, reassign, discard, remove, erase],
];
