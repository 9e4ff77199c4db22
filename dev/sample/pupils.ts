import type { PlayerDraft } from '@/rules/players';

const GIVEN_NAMES =
  `Adam Alice Amir Anaïs Camille Chloé Eliott Emma Enzo Fatou Gabriel Hugo Inès Jade
  Jules Karim Léa Léo Lina Louis Lucas Maëlle Manon Mei Nathan Noah Nour Rose Sacha Yanis Zoé`.split(
    /\s+/,
  );

/** An invented class: given names with an initial, which stand for nobody. */
export function inventClass(className: string, size: number, offset = 0): PlayerDraft[] {
  return Array.from({ length: size }, (_, place) => {
    const index = (place + offset) * 7;
    const initial = String.fromCharCode(65 + (index % 20));
    return { name: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${initial}.`, className };
  });
}
