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

// Letters whose stroke or ligature is no accent, so that `plain` leaves them as they are.
const SORTED_AS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
};

const sortKey = (text: string): string =>
  plain(text)
    .replace(/[æđıłøœß]/g, (letter) => SORTED_AS[letter] ?? letter)
    .replaceAll('’', "'")
    .replace(/\d+/g, (digits) => digits.padStart(8, '0'));

/** Whatever the case and accents, with 2 before 10. `Intl.Collator` is slow to start and to run. */
export function alphabetically<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): Item[] {
  return items
    .map((item) => ({ item, key: sortKey(textOf(item)) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ item }) => item);
}
