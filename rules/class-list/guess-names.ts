import { rankedBy } from '@/rules/collections';

import { isNameLabel, type Label } from './labels';
import { type Profile, sharedNames } from './profiles';
import { NEARLY_ALL } from './shares';

/** The surname's column then the first name's, or the one column of whole names, or none. */
export function guessNameColumns(columns: readonly Profile[]): Profile[] {
  const candidates = columns.filter(mayHoldNames);
  const labelled = (label: Label): Profile | undefined =>
    candidates.find((column) => column.label === label);
  const surname = labelled('surname') ?? labelled('name');
  const firstName = labelled('firstName') ?? labelled('name');
  if (surname && firstName && sharedNames(surname, firstName) < NEARLY_ALL) {
    return [surname, firstName];
  }

  const [main, ...others] = rankedBy(candidates, drawbacksOf);
  if (!main) return [];
  const partners = others.filter((other) => completes(main, other));
  const partner =
    partners.find((other) => isSurnameBefore(other, main) && !other.isRepetitive) ?? partners[0];
  if (partner) return surnameFirst([main, partner]);
  const isEnough = main.label !== undefined || main.hasFullNames;
  return [isEnough ? main : (others.find(({ casing }) => casing === 'mixed') ?? main)];
}

function mayHoldNames({ label, casing, density, kind }: Profile): boolean {
  if (!casing || kind === 'class') return false;
  return label ? isNameLabel(label) && density >= 0.5 : density > 0.5;
}

/** The gravest first. Columns that tie are taken from the left. */
function drawbacksOf(column: Profile): number[] {
  const { label, hasFullNames, hasDigits, isRepetitive, variety } = column;
  return [
    !label && isFreeText(column),
    isLikeLogins(column),
    !label,
    !(label && hasFullNames),
    hasDigits,
    isRepetitive,
    variety < NEARLY_ALL && !hasFullNames,
  ].map(Number);
}

const isFreeText = ({ nameShare, casing }: Profile): boolean =>
  nameShare < 0.5 || casing === 'sentence';

const isLikeLogins = ({ casing, hasDigits, hasFullNames }: Profile): boolean =>
  !hasFullNames && (casing === 'lowerCase' || hasDigits);

/** Whether `other` holds the half of each name that `main` lacks. */
function completes(main: Profile, other: Profile): boolean {
  if (isFreeText(other) || [main.casing, other.casing].includes('mixed')) return false;
  // As "Name" above "García López, María".
  const shareHeading = main.label && !other.heading && other.place === main.place + 1;
  const isHalf = !main.hasFullNames || main.label === 'surname' || main.label === 'firstName';
  if (!(isHalf || shareHeading) || (other.hasDigits && !main.hasDigits)) return false;
  if (isSurnameBefore(main, other) || isSurnameBefore(other, main)) return true;
  // First names are enough, so a column with a heading of its own is left out.
  if (main.label === 'firstName' && other.heading) return false;
  return (
    (other.density >= NEARLY_ALL || other.isUsuallyFilled) &&
    (main.isRepetitive || !other.isRepetitive) &&
    (main.casing === 'lowerCase' || other.casing !== 'lowerCase')
  );
}

/** "ROY" calls for a first name after it, however that is written. */
const isSurnameBefore = (left: Profile, right: Profile): boolean =>
  right.place === left.place + 1 && left.casing === 'capitals' && right.casing !== 'capitals';

/** School lists write surnames in capitals, or else first. */
function surnameFirst(pair: readonly Profile[]): Profile[] {
  return rankedBy(pair, ({ label, casing, place }) =>
    [label === 'firstName', label !== 'surname', casing !== 'capitals', place].map(Number),
  );
}
