import { screen } from '@testing-library/react-native';

import type { Services } from '@/services/services';

import { killAndRelaunch, launch } from './support/app';
import { play } from './support/school';
import { fill, openTab, press } from './support/user';

/** Zoé scores 3, 9 and 6 in four minutes, then 12 in one. Malik smashes twice. */
async function afterALesson(services: Services) {
  const [zoe, malik] = services.players.add([{ name: 'Zoé' }, { name: 'Malik' }]);
  for (const balls of [1, 3, 2]) await play(services, zoe!.id, 'rear', { balls });
  await play(services, zoe!.id, 'rear', { balls: 4, durationSec: 60 });
  await play(services, malik!.id, 'smash', { balls: 2 });
}

describe('Players', () => {
  test('starts empty, and keeps a player who is added', async () => {
    const device = await launch();
    await openTab('players');
    expect(screen.getByText('No players yet — add one')).toBeVisible();
    await press('Add player');
    await fill('Name', 'Test Pupil');
    await press('Save');
    await killAndRelaunch(device);
    await openTab('players');
    expect(screen.getByTestId('player-row')).toHaveTextContent(/Test Pupil/);
  });

  test('renames a player, but not to a blank', async () => {
    await launch(({ players }) => players.add([{ name: 'Zoe' }]));
    await openTab('players');
    await press('More: Zoe', 'Edit player');
    await fill('Name', '  ');
    await press('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Type a name.');
    await fill('Name', 'Zoé');
    await press('Save');
    expect(screen.getByTestId('player-row')).toHaveTextContent(/Zoé/);
  });

  test('leaves the sessions of a deleted player in History, marked', async () => {
    await launch(afterALesson);
    await openTab('players');
    await press('More: Malik', 'Delete', 'Delete');
    expect(screen.getByTestId('player-row')).toHaveTextContent(/Zoé/);
    expect(screen.getByTestId('deleted-row')).toHaveTextContent(/Malik/);
    await openTab('history');
    expect(screen.getByText('Malik (deleted player)')).toBeVisible();
  });
});

describe('History', () => {
  const MENU = 'More: This session';
  const rows = () => screen.queryAllByTestId('session-row');

  beforeEach(async () => {
    await launch(afterALesson);
    await openTab('history');
  });

  test('lists the newest session first', () => {
    expect(rows()).toHaveLength(5);
    expect(rows()[0]).toHaveTextContent(/Malik.*2 smashes/);
    expect(rows()[4]).toHaveTextContent(/Zoé.*3 pts/);
  });

  test('filters by player and by scorer', async () => {
    await press('All players', 'Zoé');
    expect(rows()).toHaveLength(4);
    await press('All scorers', 'Smashes');
    expect(screen.getByText('No sessions match')).toBeVisible();
    await press('Zoé', 'All players');
    expect(rows()).toHaveLength(1);
  });

  test('opens a result that can be read, but not saved or discarded', async () => {
    await press(/9\spts/);
    expect(screen.getByTestId('result-score')).toHaveTextContent('9');
    expect(screen.getByRole('img', { name: /On the table: 3/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Save|Discard/ })).toBeNull();
  });

  test('moves a session to another player', async () => {
    await press(/9\spts/, MENU, 'Move to another player', 'Malik', 'Move', 'Back');
    expect(rows()[3]).toHaveTextContent(/Malik.*9 pts/);
  });

  test('deletes a session only once that is confirmed', async () => {
    await press(/9\spts/, MENU, 'Delete session', 'Cancel');
    expect(screen.getByTestId('result-score')).toBeVisible();
    await press(MENU, 'Delete session', 'Delete');
    expect(rows()).toHaveLength(4);
    expect(screen.queryByText('9 pts')).toBeNull();
  });
});

describe('Progress', () => {
  const plotted = (testID: string) => screen.getAllByTestId(testID, { hidden: true });

  beforeEach(async () => {
    await launch(afterALesson);
    await openTab('players');
    await press('Zoé');
  });

  test('follows the sessions of one duration in date order', () => {
    expect(plotted('chart-point')).toHaveLength(3);
    expect(screen.getByTestId('trend-first')).toHaveTextContent('3');
    expect(screen.getByTestId('trend-best')).toHaveTextContent('9');
    expect(screen.getByTestId('trend-latest')).toHaveTextContent('6');
  });

  test('flags a session of another duration, which still opens', async () => {
    expect(plotted('chart-point-hollow')).toHaveLength(1);
    await press(/not comparable/);
    expect(screen.getByTestId('result-score')).toHaveTextContent('12');
  });
});
