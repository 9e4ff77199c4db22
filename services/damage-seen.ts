import type { SettingsService } from './settings';
import type { Storage } from './storage/storage';

/** Forgets the dismissed alerts of values that read again, so that new damage to them is told. */
export function forgetMendedDamage({ damage }: Storage, settings: SettingsService): void {
  const { damageSeen } = settings.state.getState();
  const lasting = damageSeen.filter((seen) => damage.getState().some(({ key }) => key === seen));
  if (lasting.length < damageSeen.length) settings.change({ damageSeen: lasting });
}
