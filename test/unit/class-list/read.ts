import { type ListLine, previewClassList } from '@/rules/class-list/preview';
import type { Player, PlayerDraft } from '@/rules/players';

export function read(text: string, typedClass = '', players: Player[] = []): ListLine[] {
  const preview = previewClassList(text, typedClass, players);
  if (preview.refused) throw new Error('The list was refused');
  return preview.lines;
}

export function newPupils(text: string, typedClass = '', players: Player[] = []): PlayerDraft[] {
  return read(text, typedClass, players)
    .filter(({ status }) => status === 'new')
    .map(({ name, className }) => ({ name, className }));
}

export function asPlayer(draft: PlayerDraft): Player {
  return { id: draft.name, createdAt: '2026-09-01T08:00:00.000Z', deleted: false, ...draft };
}
