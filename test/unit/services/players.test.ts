import { NO_CLASS } from '@/rules/class-names';
import {
  addPupil,
  launch,
  namesOf,
  playAndSave,
  relaunch,
  settingsOf,
  workIn,
  type App,
} from '@/test/unit/support/app';

let app: App;
let zoe: string;

beforeEach(async () => {
  app = await launch();
  zoe = addPupil(app, 'Zoé', '4B');
});

it('tidies a name, and joins a class that is spelt another way', () => {
  expect(app.players.add([{ name: '  Hugo   Roy ', className: '4 b' }])).toMatchObject([
    { name: 'Hugo Roy', className: '4B', deleted: false },
  ]);
});

it.each([
  ['4b', '4b'],
  ['', undefined],
])('lets the only pupil of 4B change class to %p', async (typed, className) => {
  app.players.edit(zoe, { name: 'Zoé', className: typed });
  const { players } = await workIn(await relaunch(app));
  expect(players.map((player) => player.className)).toEqual([className]);
});

it("keeps a deleted player's name and sessions", async () => {
  await playAndSave(app, zoe);
  app.players.markDeleted(zoe);
  expect(await workIn(await relaunch(app))).toMatchObject({
    players: [{ name: 'Zoé', deleted: true }],
    saved: [{ playerId: zoe }],
  });
});

it('restores a deleted player, with their sessions', async () => {
  await playAndSave(app, zoe);
  const before = await workIn(app);
  app.players.markDeleted(zoe);
  const next = await relaunch(app);
  next.players.restore(zoe);
  expect(await workIn(await relaunch(next))).toEqual(before);
});

it('restores a known player into the class of a pasted list, and makes no twin', () => {
  app.players.markDeleted(zoe);
  app.players.add([{ name: 'ZOE', className: '3A', known: app.players.find(zoe) }]);
  expect(app.players.state.getState()).toMatchObject([
    { id: zoe, name: 'Zoé', className: '3A', deleted: false },
  ]);
});

it.each([
  ['3A', '3A'],
  [undefined, NO_CLASS],
])("brings a new player's class %p into view", async (className, inView) => {
  addPupil(app, 'Hugo', className);
  expect(settingsOf(await relaunch(app)).classInView).toBe(inView);
});

it.each(['__proto__', 'constructor', '"},{"', 'نور 🏓'])(
  'stores %s as a plain name',
  async (name) => {
    addPupil(app, name, name);
    expect(namesOf(await relaunch(app))).toEqual(['Zoé', name]);
  },
);
