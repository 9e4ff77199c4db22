import type { Candidate } from './candidates';
import { casingOf } from './name-forms';
import { shareOf } from './shares';

const LEFT_OPEN = /(?:-| de| du| la)$/;

/** Flags both halves of a name that runs over two lines. The first offers the whole name. */
export function flagWrappedNames(candidates: readonly Candidate[]): Candidate[] {
  const names = candidates.filter(mayBeHalf).map(({ name }) => name);
  const hasCapitalSurnames = shareOf(names, (name) => casingOf(name) === 'mixed') >= 1 / 3;
  const flagged: Candidate[] = [];
  for (const lower of candidates) {
    const upper = flagged.at(-1);
    if (upper && areHalves(upper, lower, hasCapitalSurnames)) {
      const name = `${upper.name} ${lower.name}`.replace('- ', '-');
      flagged.splice(-1, 1, { ...upper, name, doubt: 'wrapped' }, { ...lower, doubt: 'wrapped' });
    } else flagged.push(lower);
  }
  return flagged;
}

const mayBeHalf = ({ doubt }: Candidate): boolean => !doubt || doubt === 'incomplete';

function areHalves(upper: Candidate, lower: Candidate, hasCapitalSurnames: boolean): boolean {
  if (lower.line !== upper.line + 1 || !mayBeHalf(upper) || !mayBeHalf(lower)) return false;
  if (LEFT_OPEN.test(upper.name)) return true;
  const [above, below] = [casingOf(upper.name), casingOf(lower.name)];
  if (hasCapitalSurnames) return above === 'capitals' && below === 'capitalised';
  return Boolean(upper.doubt && lower.doubt) && !lower.name.includes(' ');
}
