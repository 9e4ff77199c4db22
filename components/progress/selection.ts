import type { SortOrder } from '@/rules/class-overview';
import type { ScorerType } from '@/rules/scorers';

export const PROGRESS_VIEWS = ['pupil', 'class'] as const;

/** What the pupil's view and the class's have in common, so that a choice in one holds in both. */
export interface Selection {
  wantedClass: string | undefined;
  onClassChange: (className: string | undefined) => void;
  /** By default, the scorer played last. */
  wantedScorer?: ScorerType;
  /** The key of a group of sessions. */
  wantedGroup?: string;
  onShow: (wanted: {
    view?: (typeof PROGRESS_VIEWS)[number];
    playerId?: string;
    scorer?: ScorerType;
    group?: string;
    order?: SortOrder;
  }) => void;
}
