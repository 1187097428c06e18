/** Chance alone exceeds this in about 1 of 200 comparisons. */
const MIN_Z_SCORE = 2.8;

export const MIN_GAME_COUNT = 5;

/** The usual condition for the normal approximation. */
const MIN_EXPECTED_COUNT = 5;

/** `count` occurrences in `size` attempts or games. */
export interface Sample {
  count: number;
  size: number;
}

export interface RateComparison {
  /** A proportion's `count` is at most its `size`. A count per game has no upper bound. */
  unit: 'proportion' | 'perGame';
  subject: Sample;
  reference: Sample;
  /** The number of games that `subject` comes from. */
  gameCount: number;
}

type ComparisonResult =
  | { status: 'noData' | 'notSignificant' }
  | { status: 'sampleTooSmall'; missingGameCount: number }
  | { status: 'significant'; zScore: number };

/** A pooled two-sample z-test with continuity correction. `zScore` is positive when `subject` is higher. */
export function compareRates({
  unit,
  subject,
  reference,
  gameCount,
}: RateComparison): ComparisonResult {
  const totalCount = subject.count + reference.count;
  const totalSize = subject.size + reference.size;
  const pooledRate = totalCount / totalSize;
  const rarerOutcomeRate =
    unit === 'proportion' ? Math.min(pooledRate, 1 - pooledRate) : pooledRate;
  if (subject.size === 0 || reference.size === 0 || rarerOutcomeRate <= 0)
    return { status: 'noData' };

  const smallestExpectedCount = rarerOutcomeRate * Math.min(subject.size, reference.size);
  const requiredGameCount = Math.max(
    MIN_GAME_COUNT,
    Math.ceil((gameCount * MIN_EXPECTED_COUNT) / smallestExpectedCount),
  );
  if (gameCount < requiredGameCount) {
    return { status: 'sampleTooSmall', missingGameCount: requiredGameCount - gameCount };
  }

  const unitVariance = unit === 'proportion' ? pooledRate * (1 - pooledRate) : pooledRate;
  const standardError = Math.sqrt((unitVariance * subject.size * reference.size) / totalSize);
  const excessCount = subject.count - pooledRate * subject.size;
  const magnitude = (Math.abs(excessCount) - 0.5) / standardError;
  if (magnitude < MIN_Z_SCORE) return { status: 'notSignificant' };
  return { status: 'significant', zScore: Math.sign(excessCount) * magnitude };
}
