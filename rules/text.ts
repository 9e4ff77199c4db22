// Control characters, soft hyphens, zero-width spaces and direction marks. Joiners stay, since
// emoji and Persian names need them.
const INVISIBLE =
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

/** Text as it was meant, however it was typed or pasted. */
export function tidy(text: string): string {
  return text.replace(INVISIBLE, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** In lower case and without accents, for matching. */
export const plain = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '');

/** Nothing would show: joiners and variation selectors only shape the letters around them. */
export const isBlank = (text: string): boolean =>
  !/[^ \u200c-\u200d\ufe00-\ufe0f]/.test(tidy(text));

/** Counts code points, so that an emoji is one character and not two. */
export function lengthOf(text: string): number {
  return Array.from(text).length;
}

let collator: Intl.Collator | undefined;

export function alphabetically(a: string, b: string): number {
  // One collator, made when first needed: building one is slow on Hermes.
  collator ??= new Intl.Collator('fr', { numeric: true });
  return collator.compare(a, b);
}
