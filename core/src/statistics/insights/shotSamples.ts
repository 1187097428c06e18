import type { ShotMarker } from '../shotMap';
import { countSavedShots, filterByZone } from '../shotZones';
import type { Sample } from './compareRates';

export function getSlotSample(shots: ShotMarker[]): Sample {
  return { count: filterByZone(shots, 'slot').length, size: shots.length };
}

export function getSaveSample(shots: ShotMarker[]): Sample {
  return { count: countSavedShots(shots), size: shots.length };
}
