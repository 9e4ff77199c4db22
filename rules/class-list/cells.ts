import { MASK } from './private-data';

const LETTER = /\p{L}/u;
const LIST_MARKER = /^(?:(?:n° ?|#)?\d+\b[-–—.):° ]*|[-–—*•·] ?)/i;
const BEFORE_PRIVATE_DATA = /(?: (?:née?|né\(e\)) le| born(?: on)?)?[-–—:( ]{0,4}$/;

const CLASS_FORMS = [
  /^\d\d?(?:[a-zèéᵉ]|° ?\w)\S*(?: \S+){0,2}$/i, // 4B, 6ème 2, 1STMG3, 3°4
  /^\d\d?[- ][a-z\d]$/i, // 4 B, 5-2
  /^(?:year|grade|y|cm|ce|t|tg|tstmg) ?\d\d?[a-z]?$/i, // Year 7, CM2, TG3
  /^(?:(?:six|cinqu|quatr|trois)i[eè]me|seconde|premi[eè]re|terminale|tle)\b/i,
];
const PUPIL_DETAIL =
  /^(?:[mfgh]|masculin|f[eé]minin|fille|garçon|(?:fe)?male|boy|girl|(?:ex|in)terne|demi-pension.*|[eé]l[eè]ve)$/i;

/** A cell's text without its list number, up to any private data. Empty if it has no letter. */
export function nameIn(cell: string): string {
  const pieces = cell.split(MASK).map((piece) => piece.trim().replace(LIST_MARKER, ''));
  const name = pieces.find((piece) => LETTER.test(piece)) ?? '';
  const bare = pieces.length > 1 ? name.replace(BEFORE_PRIVATE_DATA, '') : name;
  return bare.replace(/[,* ]+/g, ' ').trim();
}

export function looksLikeClass(cell: string): boolean {
  return CLASS_FORMS.some((form) => form.test(cell));
}

export function looksLikeName(cell: string): boolean {
  return nameIn(cell) !== '' && !looksLikeClass(cell) && !PUPIL_DETAIL.test(cell);
}

/** School lists write family names in capitals. */
export function isCapitals(text: string): boolean {
  return /\p{Lu}{2}/u.test(text) && text === text.toUpperCase();
}

export function looksLikeFullName(text: string): boolean {
  return !isCapitals(text) && text.split(' ').some(isCapitals);
}
