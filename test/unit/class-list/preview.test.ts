import { asPlayer, doubts, keyOf, names, preview, ticked } from './read';

const TABLE = 'Lina;Roy;3A\nSam;Webb;4B';
const LINA = asPlayer({ name: 'ROY Lina', className: '4B' });

describe('classes', () => {
  it('lets the typed class win, and still tells those of the list', () => {
    expect(preview(TABLE, { typedClass: '5C' })).toMatchObject({
      rows: [{ className: '5C' }, { className: '5C' }],
      listClasses: ['3A', '4B'],
    });
  });

  it.each(['4b', ' 4 B '])('joins the typed class %j to a known 4B', (typedClass) => {
    expect(ticked('WEBB Sam', { typedClass, players: [LINA] })).toMatchObject([
      { className: '4B' },
    ]);
  });

  it('gives a new class one spelling', () => {
    expect(preview('ROY Lina;3A\nWEBB Sam;3 a').listClasses).toEqual(['3A']);
  });
});

describe('corrections', () => {
  it('reads the columns by their corrected roles', () => {
    const roles = { 0: 'firstName', 1: 'surname', 2: 'ignored' } as const;
    expect(ticked(TABLE, { roles })).toEqual([{ name: 'Roy Lina' }, { name: 'Webb Sam' }]);
  });

  it('keeps a row unticked when the roles change', () => {
    const ticks = { [keyOf(TABLE, 0)]: false };
    expect(names(TABLE, { ticks, roles: { 0: 'ignored', 1: 'fullName' } })).toEqual(['Webb']);
  });

  it('keeps an edit on its pupil when a line holds two', () => {
    const text = 'ROY Lina\tWEBB Sam\nKAYA Elif\tBLANC Hugo';
    const edits = { [keyOf(text, 1)]: { name: 'Sammy' } };
    expect(names(text, { edits, roles: { 0: 'ignored' } })).toEqual(['Sammy', 'BLANC Hugo']);
  });

  it('lets an edit win over a doubt and the typed class', () => {
    const edits = { [keyOf('Total', 0)]: { name: ' Ana  Total', className: '6C' } };
    expect(ticked('Total', { edits, typedClass: '5C' })).toEqual([
      { name: 'Ana Total', className: '6C' },
    ]);
  });

  it.each([
    [{ name: ' ' }, 'notAName'],
    [{ name: 'a'.repeat(41) }, 'nameTooLong'],
    [{ name: 'Lina', className: 'C'.repeat(21) }, 'classTooLong'],
  ])('cannot tick %j', (edit, doubt) => {
    const key = keyOf(TABLE, 0);
    const { rows } = preview(TABLE, { edits: { [key]: edit }, ticks: { [key]: true } });
    expect(rows[0]).toMatchObject({ doubt, ticked: false, canTick: false });
  });

  it('keeps whole a name and a class of the greatest length', () => {
    const longest = { name: '𠮷'.repeat(40), className: 'C'.repeat(20) };
    expect(ticked(longest.name, { typedClass: longest.className })).toEqual([longest]);
  });
});

describe('known players', () => {
  it.each(['4B', ''])('recognises one however the name is written, in class %j', (typedClass) => {
    expect(preview('lïna roy', { typedClass, players: [LINA] }).rows).toMatchObject([
      { doubt: 'present', ticked: false, known: undefined },
    ]);
  });

  it('adds a namesake from another class', () => {
    expect(names('ROY Lina', { typedClass: '3A', players: [LINA] })).toEqual(['ROY Lina']);
  });

  it('puts one who has no class in the class, once', () => {
    const known = asPlayer({ name: 'ROY Lina' });
    expect(preview('ROY Lina;3A\nROY Lina;4B', { players: [known] }).rows).toMatchObject([
      { className: '3A', ticked: true, known },
      { className: '4B', ticked: true, known: undefined },
    ]);
  });

  it('offers to restore a deleted one, who keeps their class', () => {
    const known = { ...LINA, deleted: true };
    expect(preview('ROY Lina', { players: [known] }).rows).toMatchObject([
      { doubt: 'deleted', className: '4B', ticked: false, known },
    ]);
    expect(doubts('ROY Lina', { players: [known, LINA] })).toEqual(['present']);
  });
});

describe('two pupils of one name', () => {
  it('takes both when their other cells differ', () => {
    expect(names('ROY Lina;07/05/2014\nROY Lina;21/11/2014')).toEqual(['ROY Lina', 'ROY Lina (2)']);
  });

  it('doubts the second when only the list number differs', () => {
    expect(doubts('1;ROY Lina;F\n2;ROY Lina;F')).toEqual([undefined, 'repeated']);
  });

  it('doubts an edit that repeats another row', () => {
    const edits = { [keyOf(TABLE, 0)]: { name: 'Webb Sam', className: '4B' } };
    expect(doubts(TABLE, { edits })).toEqual(['repeated', undefined]);
  });

  it('gives the next free number to a ticked namesake of a player', () => {
    const players = [LINA, asPlayer({ name: 'Lina Roy (2)', className: '4B' })];
    const ticks = { [keyOf('ROY Lina', 0)]: true };
    expect(names('ROY Lina', { players, ticks })).toEqual(['ROY Lina (3)']);
  });

  it.each([
    ['ROY Lina', 'ROY Lina (2)'],
    [`${'W'.repeat(33)} Louise`, `${'W'.repeat(33)} Lo (2)`],
  ])('tells apart a second %s, and recognises both later', (name, second) => {
    const text = `${name}\n${name}`;
    const both = ticked(text, { ticks: { [keyOf(text, 1)]: true } });
    expect(both).toEqual([{ name }, { name: second }]);
    expect(doubts(text, { players: both.map(asPlayer) })).toEqual(['present', 'present']);
  });
});
