import { mentionRemover } from '@/rules/erasure';
import { pupilOpponent, type Lineup } from '@/rules/lineup';
import { pupil } from '@/test/unit/support/play';

const players = [
  ...['Hugo Petit', 'MARTIN Zoé', 'Léa Roy', 'Léa Lopez'].map((name) => pupil(name, '4B')),
  pupil('Adam Diallo', '3A'),
];

const erasing = (...ids: string[]) => mentionRemover(new Set(ids), players);

const typed = (label: string, playerId = 'Hugo Petit'): Lineup => ({
  playerId,
  opponent: { kind: 'typed', label },
});

describe('an erased pupil', () => {
  const lineup = {
    playerId: 'Adam Diallo',
    opponent: pupilOpponent('Léa Roy'),
    observerId: 'Hugo Petit',
  };

  it('is no longer an opponent, even in another class', () => {
    expect(erasing('Léa Roy')(lineup)).toEqual({ ...lineup, opponent: undefined });
  });

  it('is no longer an observer', () => {
    expect(erasing('Hugo Petit')(lineup)).toEqual({ ...lineup, observerId: undefined });
    expect(erasing('Hugo Petit', 'Léa Roy')(lineup)).toEqual({ playerId: 'Adam Diallo' });
  });

  it.each([lineup, { playerId: 'Adam Diallo' }])(
    'leaves alone %j, which has no mention',
    (other) => {
      expect(erasing('MARTIN Zoé')(other)).toBe(other);
    },
  );
});

describe('a typed opponent', () => {
  it.each(['MARTIN Zoé', 'zoe martin', 'Zoé', 'zoe m.', 'Z. Martin'])(
    '%p goes with MARTIN Zoé',
    (label) => {
      expect(erasing('MARTIN Zoé')(typed(label)).opponent).toBeUndefined();
    },
  );

  it.each(['Zoé Durand', 'Zoé Z.', 'Zo', 'Martine', 'the wall'])(
    '%p is not MARTIN Zoé',
    (label) => {
      expect(erasing('MARTIN Zoé')(typed(label))).toEqual(typed(label));
    },
  );

  it('stays if it merely looks alike in another class', () => {
    const elsewhere = typed('Zoé', 'Adam Diallo');
    expect(erasing('MARTIN Zoé')(elsewhere)).toBe(elsewhere);
  });

  it('stays until every classmate that it fits is erased', () => {
    expect(erasing('Léa Roy')(typed('Léa'))).toEqual(typed('Léa'));
    expect(erasing('Léa Roy', 'Léa Lopez')(typed('Léa')).opponent).toBeUndefined();
  });

  it.each(['Léa L.', 'L. Léa'])('%p is Léa Lopez, and not Léa Roy', (label) => {
    expect(erasing('Léa Lopez')(typed(label)).opponent).toBeUndefined();
  });

  it('is never taken for the player', () => {
    expect(erasing('Léa Roy')(typed('Léa', 'Léa Lopez')).opponent).toBeUndefined();
  });
});
