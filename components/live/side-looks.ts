interface SideLook {
  /** Ends the side's test ids. */
  suffix: string;
  avatar: 'primary' | 'clay';
  ground: string;
}

/** One colour a player, when both are scored. */
export const sideLook = (side: number): SideLook =>
  side === 0
    ? { suffix: '-a', avatar: 'primary', ground: 'bg-primary-soft' }
    : { suffix: '-b', avatar: 'clay', ground: 'bg-clay-tint' };
