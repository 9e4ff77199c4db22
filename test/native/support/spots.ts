import { middleOf, onTable, type Spot } from './layout';

export const DEEP = onTable({ x: 0.5, y: 0.9 });
export const MIDDLE = onTable({ x: 0.5, y: 0.4 });
export const LEFT = onTable({ x: 0.1, y: 0.4 });
export const RIGHT = onTable({ x: 0.9, y: 0.4 });
export const MARGIN = onTable({ x: -0.06, y: 0.5 });
export const SCREEN_EDGE: Spot = { testID: 'screen-edge', pageX: 2, pageY: 400 };

export const OUT = middleOf('kind-out');
export const WINNER = middleOf('kind-winner');
export const WON = middleOf('kind-smashWon');
export const LOST = middleOf('kind-smashLost');
export const UNDO = middleOf('undo');
export const PAUSE = middleOf('pause');
export const END = middleOf('end');
