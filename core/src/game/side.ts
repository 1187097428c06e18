export const SIDES = ['us', 'opponent'] as const;
export type Side = (typeof SIDES)[number];

export function getOtherSide(side: Side): Side {
  return side === 'us' ? 'opponent' : 'us';
}
