import type { ReactNode } from 'react';

export function SampleTeamButton(): ReactNode {
  return null;
}
