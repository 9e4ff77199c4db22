import type { en } from '@/i18n/en';

import { common } from './common';
import { errors } from './errors';
import { feedback } from './feedback';
import { home } from './home';
import { install } from './install';
import { live } from './live';
import { players } from './players';
import { progress } from './progress';
import { results } from './results';
import { settings } from './settings';
import { setup } from './setup';

// Pupils are addressed as « tu », teachers as « vous ». The space before : ? ! never breaks.
export const fr: typeof en = {
  ...common,
  ...errors,
  ...feedback,
  ...home,
  ...install,
  ...live,
  ...players,
  ...progress,
  ...results,
  ...settings,
  ...setup,
};
