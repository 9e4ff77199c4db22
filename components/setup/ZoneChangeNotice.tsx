import type { ReactNode } from 'react';

import { Notice } from '@/components/shared/Notice';
import { usePupilsOf } from '@/hooks/useClasses';
import { useSessionsOf } from '@/hooks/useSessions';
import { useWords } from '@/hooks/useWords';
import { hasBalls } from '@/rules/tally';
import { sizeOf, type ZoneConfig } from '@/rules/zones';

interface ZoneChangeNoticeProps {
  className: string;
  config: ZoneConfig;
}

/** Warns before a class plays on another zone size than last time. */
export function ZoneChangeNotice({ className, config }: ZoneChangeNoticeProps): ReactNode {
  const { t, say } = useWords();
  const last = useSessionsOf(usePupilsOf(className), config.scorerType).findLast(hasBalls);
  if (!last || sizeOf(last.configSnapshot)?.pct === sizeOf(config)?.pct) return null;
  const zones = { before: say.zones(last.configSnapshot), now: say.zones(config) };
  return <Notice tone="clay" message={t('setup.zoneChanged', zones)} testID="zone-changed" />;
}
