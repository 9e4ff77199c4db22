import { pupilOpponent } from '@/rules/lineup';
import {
  addPupil,
  against,
  failWrites,
  launch,
  openIds,
  openOf,
  play,
  playToResults,
  relaunch,
  savedIds,
  startBout,
  storedText,
  workIn,
  type App,
} from '@/test/unit/support/app';
import { byOpponent, DEEP, LONG, MIDDLE } from '@/test/unit/support/play';

jest.useFakeTimers();

const FIRST_SIDE = { bonusScore: 4, ratio: 50, impacts: [DEEP, MIDDLE] };
const SECOND_SIDE = { bonusScore: 3, ratio: 100, impacts: [DEEP] };

let app: App;
let zoe: string;
let hugo: string;
let mei: string;

const lineup = (playerId: string, opponentId: string, observerId?: string) => ({
  playerId,
  opponent: pupilOpponent(opponentId),
  observerId,
});

const savedAfterRestart = async () => (await workIn(await relaunch(app))).saved;

/** Zoé against Hugo, with Mei observing. Gives the ids of their sessions. */
function playPair() {
  playToResults(app, zoe, { ...against(hugo), observerId: mei });
  return openIds(app) as [string, string];
}

beforeEach(async () => {
  app = await launch();
  zoe = addPupil(app, 'Zoé', '4B');
  hugo = addPupil(app, 'Hugo', '4B');
  mei = addPupil(app, 'Mei', '4B');
});

describe('an open bout of two', () => {
  it('comes back paused, with every ball, its hitter and the ends as they were', async () => {
    startBout(app, 'rear', zoe, against(hugo));
    play(app, DEEP, byOpponent(MIDDLE));
    app.live.swapEnds();
    play(app, LONG);
    expect(openOf(await relaunch(app))).toMatchObject({
      state: 'paused',
      endsSwapped: true,
      balls: [
        { ...DEEP, hitter: 0 },
        { ...MIDDLE, hitter: 1 },
        { ...LONG, hitter: 0 },
      ],
    });
  });

  it('is saved as two sessions that lead to each other', async () => {
    const [zoes, hugos] = playPair();
    await app.live.save();
    expect(await savedAfterRestart()).toMatchObject([
      { ...FIRST_SIDE, ...lineup(zoe, hugo, mei), id: zoes, pairedId: hugos },
      { ...SECOND_SIDE, ...lineup(hugo, zoe, mei), id: hugos, pairedId: zoes },
    ]);
  });

  it("exchanges the names when one side is given the other's", async () => {
    playPair();
    app.live.reassign(1, zoe);
    await app.live.save();
    expect(await savedAfterRestart()).toMatchObject([
      { ...FIRST_SIDE, ...lineup(hugo, zoe, mei) },
      { ...SECOND_SIDE, ...lineup(zoe, hugo, mei) },
    ]);
  });

  it('goes on for one player when the other is erased', async () => {
    const [zoes] = playPair();
    await app.erasure.erase({ of: 'player', playerId: zoe });
    expect(storedText(app)).not.toMatch(new RegExp(`${zoe}|${zoes}`));
    await app.live.save();
    expect(await savedAfterRestart()).toMatchObject([
      { ...SECOND_SIDE, playerId: hugo, opponent: undefined, pairedId: undefined },
    ]);
  });

  it('does not reopen once saved, even if it stayed stored and one session was deleted', async () => {
    const [zoes, hugos] = playPair();
    app = await relaunch(app);
    failWrites(app, /open/);
    await app.live.save();
    await app.sessions.remove(zoes);
    const next = await relaunch(app);
    expect([savedIds(next), openOf(next)]).toEqual([[hugos], undefined]);
  });
});

describe('one session of a saved pair', () => {
  let zoes: string;

  beforeEach(async () => {
    [zoes] = playPair();
    await app.live.save();
  });

  it("is moved to a pupil who becomes the other's opponent", async () => {
    const nour = addPupil(app, 'Nour');
    await app.sessions.move(zoes, nour);
    expect(await savedAfterRestart()).toMatchObject([
      { ...FIRST_SIDE, ...lineup(nour, hugo, mei) },
      { ...SECOND_SIDE, ...lineup(hugo, nour, mei), pairedId: zoes },
    ]);
  });

  it('is moved to the observer, who changes places with its player in both', async () => {
    await app.sessions.move(zoes, mei);
    expect(await savedAfterRestart()).toMatchObject([
      lineup(mei, hugo, zoe),
      lineup(hugo, mei, zoe),
    ]);
  });

  it('is moved to the opponent by exchanging the two, so that nobody plays themselves', async () => {
    await app.sessions.move(zoes, hugo);
    expect(await savedAfterRestart()).toMatchObject([
      { ...FIRST_SIDE, ...lineup(hugo, zoe, mei) },
      { ...SECOND_SIDE, ...lineup(zoe, hugo, mei) },
    ]);
  });

  it('is deleted, and the other stays whole but leads nowhere', async () => {
    await app.sessions.remove(zoes);
    expect(await savedAfterRestart()).toMatchObject([
      { ...SECOND_SIDE, ...lineup(hugo, zoe, mei), pairedId: undefined },
    ]);
  });

  it('is erased with its player, and the other stays whole with no mention of either', async () => {
    await app.erasure.erase({ of: 'player', playerId: zoe });
    expect(storedText(app)).not.toMatch(new RegExp(`${zoe}|${zoes}`));
    expect(await savedAfterRestart()).toMatchObject([
      { ...SECOND_SIDE, playerId: hugo, observerId: mei },
    ]);
  });
});
