import { looksLikeClass, looksLikeFullName, looksLikeName, nameIn } from './cells';
import { hasOneCell, type Row } from './rows';

const TITLE_SIGNS = [
  /(?:^| )(?:liste|classe|[eé]l[eè]ves|effectif|groupe|coll[eè]ge|lyc[eé]e|eps|tennis)(?: |$)/i,
  /(?:^| )(?:class|pupils|students|register|roster|group|school|total|page \d)\b/i,
  /20\d\d ?[-–/] ?\d\d/, // a school year
  /^[#`]|[:=]/, // export details, "sep=;", a code fence
];
const CLASS_IN_TITLE = /\bclasse?(?: de)?[ :]+(\d\d?[a-zèéᵉ°]*\d?(?:[- ][a-z\d])?)(?![^ ,)])/i;

/** A row with no second name cell, worded as no name is. */
export function readsAsTitle(row: Row): boolean {
  const [text, other] = row.cells.filter(looksLikeName).map(nameIn);
  if (text === undefined) return hasOneCell(row) && looksLikeClass(row.cells[0] ?? '');
  return other === undefined && isWordedAsTitle(text);
}

/** A lone first cell above a table or a numbered list, or set apart from a list of full names. */
export function standsAsTitle([top, ...below]: readonly Row[]): boolean {
  const [first, second] = below;
  if (!top || !first || !second) return false;
  if (!hasOneCell(top) || hasFullName(top) || isNumbered(top)) return false;
  const isSetApart = first.line - top.line > second.line - first.line;
  const isAboveTable = !below.some(hasOneCell);
  return isAboveTable || below.every(isNumbered) || (isSetApart && below.every(hasFullName));
}

/** "4B" from "Classe de 4B – EPS", or from "4B" alone. */
export function classInTitle({ cells }: Row): string | undefined {
  const text = cells.join(' ').trim();
  const named = isWordedAsTitle(text) ? CLASS_IN_TITLE.exec(text)?.[1] : text;
  return named && looksLikeClass(named) ? named : undefined;
}

function isWordedAsTitle(text: string): boolean {
  return TITLE_SIGNS.some((sign) => sign.test(text));
}

function hasFullName({ cells }: Row): boolean {
  return cells.some(looksLikeFullName);
}

function isNumbered({ cells }: Row): boolean {
  return /^\d/.test(cells[0] ?? '');
}
