/** The second touch of a double tap lands within this time of the first one lifting. */
export const DOUBLE_TAP_MS = 350;

/** A pupil who has not yet heard the beep goes on tapping for about this long. */
export const LAST_TAP_MS = 800;

/** A longer touch on the margin is a thumb holding the tablet. */
export const BRIEF_TOUCH_MS = 600;

/** Likewise on a button, which a pupil watching the table may press slowly. */
export const SLOW_PRESS_MS = 1200;
