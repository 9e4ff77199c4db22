import type { Random } from '@/dev/sample/random';
import { classOf } from '@/rules/class-names';
import { pupilOpponent } from '@/rules/lineup';
import type { Erasure } from '@/services/erasure';
import {
  addPupil,
  isFailing,
  openIds,
  openOf,
  play,
  savedOf,
  settle,
  startBout,
  type App,
} from '@/test/unit/support/app';
import { seriesOf, times, type Changes } from '@/test/unit/support/play';

import type { Model } from './model';
import { sheetsOf, type Log } from './sheets';

const CLASSES = ['3A', '4B', '5C'];
const SERIES_BALLS = 5;

export interface Run {
  app: App;
  model: Model;
  random: Random;
}

export const pick = <T>(random: Random, among: readonly T[]) =>
  among[Math.floor(random() * among.length)];

const staying = ({ app, model }: Run) =>
  app.players.state.getState().filter(({ id }) => !model.leaving.has(id));

function anyPupil(run: Run, ...except: (string | undefined)[]) {
  const others = staying(run).filter(({ id }) => !except.includes(id));
  return pick(run.random, others);
}

const isPlaying = ({ app }: Run) => openOf(app) && openOf(app)?.state !== 'finished';

function changeOpen({ model }: Run, changes: Partial<Log>) {
  const log = { ...model.current!, ...changes };
  model.open.push(log);
  // A Save that failed may yet be retried.
  for (const sheet of sheetsOf(log))
    if (model.saved.has(sheet.id)) model.allowSaved(sheet.id, sheet);
}

function add({ app, model, random }: Run) {
  const name = `Pupil ${model.names.size}`;
  model.names.set(addPupil(app, name, pick(random, [...CLASSES, undefined])), [undefined, name]);
}

function start(run: Run) {
  const playerId = anyPupil(run)?.id;
  if (!playerId || run.model.current) return;
  const opponentId = anyPupil(run, playerId)?.id;
  const format = pick<Changes>(run.random, [{}, seriesOf(SERIES_BALLS), { bothScored: true }])!;
  startBout(run.app, 'side', playerId, {
    ...format,
    opponent: opponentId ? pupilOpponent(opponentId) : undefined,
    observerId: anyPupil(run, playerId, opponentId)?.id,
  });
  const scored = format.bothScored && opponentId ? [playerId, opponentId] : [playerId];
  const sides = scored.map((id, place) => ({ id: openIds(run.app)[place]!, playerId: id }));
  run.model.open.push({ sides, balls: [] });
}

function tap(run: Run) {
  if (!isPlaying(run)) return;
  const { sides, balls } = run.model.current!;
  const side = pick(run.random, sides)!;
  const x = Math.floor(run.random() * 1100) / 1000;
  run.app.live.resume();
  play(run.app, { x, y: 0.5, hitter: sides.indexOf(side) });
  const isSeriesOver = openOf(run.app)?.limit.kind === 'balls' && balls.length === SERIES_BALLS;
  if (!isSeriesOver) changeOpen(run, { balls: [...balls, { sideId: side.id, x }] });
}

function undo(run: Run) {
  if (!isPlaying(run)) return;
  play(run.app, 'undo');
  changeOpen(run, { balls: run.model.current!.balls.slice(0, -1) });
}

const pause = ({ app }: Run) => app.live.pause();
const swapEnds = ({ app }: Run) => app.live.swapEnds();

function reassign(run: Run) {
  const playerId = anyPupil(run)?.id;
  const sides = run.model.current?.sides ?? [];
  const corrected = pick(run.random, sides);
  if (!playerId || !corrected) return;
  run.app.live.reassign(sides.indexOf(corrected), playerId);
  const exchanged = { [playerId]: corrected.playerId, [corrected.playerId]: playerId };
  changeOpen(run, {
    sides: sides.map((side) => ({ ...side, playerId: exchanged[side.playerId] ?? side.playerId })),
  });
}

function discard({ app, model }: Run) {
  app.live.discard();
  model.open.push(undefined);
}

async function save({ app, model }: Run) {
  const log = model.current;
  if (!log || log.sides.some(({ playerId }) => model.leaving.has(playerId))) return;
  app.live.end();
  for (const sheet of sheetsOf(log)) model.allowSaved(sheet.id, sheet);
  if (await app.live.save()) for (const sheet of sheetsOf(log)) model.saved.set(sheet.id, [sheet]);
}

async function move(run: Run) {
  const { app, model, random } = run;
  const { id, pairedId = '' } = pick(random, savedOf(app)) ?? {};
  const opponents = model.saved.get(pairedId)?.map((sheet) => sheet?.playerId) ?? [];
  const playerId = anyPupil(run, ...opponents)?.id;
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

function seatTable(run: Run) {
  const className = pick(run.random, CLASSES)!;
  const table = staying(run).flatMap((pupil) => (pupil.className === className ? pupil.id : []));
  run.app.classes.saveTable(className, table);
}

const renameClass = ({ app, random }: Run) =>
  app.renameClass(pick(random, CLASSES)!, pick(random, CLASSES)!);

async function erase(run: Run) {
  const { app, model, random } = run;
  const chosen = anyPupil(run);
  if (!chosen) return;
  const className = classOf(chosen);
  const all = app.players.state.getState();
  const [erasure, pupils] = pick<[Erasure, typeof all]>(random, [
    [{ of: 'player', playerId: chosen.id }, [chosen]],
    [{ of: 'class', className }, all.filter((pupil) => classOf(pupil) === className)],
  ])!;
  const ids = pupils.map(({ id }) => id);
  model.allowErasure(ids);
  if (await app.erasure.erase(erasure)) for (const id of ids) model.erased.add(id);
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
  ...[pause, swapEnds, reassign, discard, remove, seatTable, renameClass, erase],
];
