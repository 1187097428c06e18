import { formatScore } from '../../game/score';
import { areActionsEnabled, type TeamAction } from '../../game/teamActions';
import type { Translator } from '../../locales/translator';
import type { Position } from '../../records/player';
import { formatPercentage } from '../formatStatistic';
import { computePercentage } from '../rates';
import { compareRates, MIN_GAME_COUNT, type RateComparison, type Sample } from './compareRates';

const MAX_CLAIM_COUNT = 3;

/** A topic that needs more games than this is not listed as pending. */
const MAX_PENDING_GAME_COUNT = 30;

/** The unit in which each kind of evidence is tested. */
const EVIDENCE_UNITS = {
  perGame: 'perGame',
  penalties: 'perGame',
  goals: 'perGame',
  shots: 'perGame',
  teamFaceoffs: 'perGame',
  scored: 'proportion',
  saved: 'proportion',
  mappedShots: 'proportion',
  faceoffs: 'proportion',
  onIce: 'proportion',
  powerPlays: 'proportion',
} as const;

type ClaimKind = 'strength' | 'weakness';
type ReferenceGroup = Position | 'opponents';

/** A rate that is compared between a subject and its reference group. */
export interface Topic extends Omit<RateComparison, 'unit'> {
  id: string;
  title: string;
  evidence: keyof typeof EVIDENCE_UNITS;
  /** The topic is left out when one of these actions is disabled. */
  actionIds: string[];
  /** True when a higher rate is worse. */
  isInverse?: boolean;
}

export interface Claim {
  topicId: string;
  title: string;
  /** The number and its sample. */
  detail: string;
  /** The teammates' or opponents' number. Null when `detail` needs none, as with a score. */
  comparison: string | null;
}

export interface Insights {
  /** Each list has at most three entries, in descending order of absolute z-score. */
  strengths: Claim[];
  weaknesses: Claim[];
  /** The topics closest to their minimum sample. `detail` says how much more is needed. */
  pending: Claim[];
  /** Says why there is no claim. Null when there is one. */
  notice: string | null;
}

interface InsightOptions {
  referenceGroup: ReferenceGroup;
  actions: TeamAction[];
  translator: Translator;
}

export function buildInsights(topics: Topic[], options: InsightOptions): Insights {
  const { t } = options.translator;
  const results = topics
    .filter(({ actionIds }) => areActionsEnabled(options.actions, actionIds))
    .map((topic) => ({
      topic,
      ...compareRates({ ...topic, unit: EVIDENCE_UNITS[topic.evidence] }),
    }));
  const significantResults = results
    .filter((result) => result.status === 'significant')
    .sort((first, second) => Math.abs(second.zScore) - Math.abs(first.zScore));
  const pendingResults = results
    .filter((result) => result.status === 'sampleTooSmall')
    .sort((first, second) => first.missingGameCount - second.missingGameCount);

  if (!results.some(({ status }) => status === 'significant' || status === 'notSignificant')) {
    const gameCount = Math.max(0, ...results.map(({ topic }) => topic.gameCount));
    const count = pendingResults[0]?.missingGameCount ?? Math.max(1, MIN_GAME_COUNT - gameCount);
    const isReferenceEmpty =
      options.referenceGroup !== 'opponents' &&
      gameCount > 0 &&
      results.every(({ topic }) => topic.reference.size === 0);
    const notice = isReferenceEmpty ? t('insights.noTeammates') : t('insights.tooEarly', { count });
    return { strengths: [], weaknesses: [], pending: [], notice };
  }

  const listClaims = (kind: ClaimKind): Claim[] =>
    significantResults
      .filter(({ topic, zScore }) => getClaimKind(topic, zScore) === kind)
      .slice(0, MAX_CLAIM_COUNT)
      .map(({ topic }) => ({
        topicId: topic.id,
        title: topic.title,
        ...describeEvidence(topic, kind, options),
      }));
  return {
    strengths: listClaims('strength'),
    weaknesses: listClaims('weakness'),
    pending: pendingResults
      .filter(({ missingGameCount }) => missingGameCount <= MAX_PENDING_GAME_COUNT)
      .slice(0, Math.max(0, MAX_CLAIM_COUNT - significantResults.length))
      .map(({ topic, missingGameCount }) => ({
        topicId: topic.id,
        title: topic.title,
        detail: t('insights.tooEarly', { count: missingGameCount }),
        comparison: null,
      })),
    notice: significantResults.length === 0 ? t('insights.nothingStandsOut') : null,
  };
}

function getClaimKind({ isInverse }: Topic, zScore: number): ClaimKind {
  const isBetter = isInverse ? zScore < 0 : zScore > 0;
  return isBetter ? 'strength' : 'weakness';
}

function describeEvidence(
  topic: Topic,
  kind: ClaimKind,
  options: InsightOptions,
): Pick<Claim, 'detail' | 'comparison'> {
  const { evidence, subject, reference } = topic;
  const { translator, referenceGroup } = options;
  const { t } = translator;
  if (evidence === 'goals' || evidence === 'shots') {
    const score = formatScore({ scoreFor: subject.count, scoreAgainst: reference.count });
    const detail = t(`insights.margins.${evidence}.${kind}`, { score, count: topic.gameCount });
    return { detail, comparison: null };
  }
  if (evidence === 'teamFaceoffs') {
    // Both teams take the same faceoffs, so their wins are tested as counts but read as shares.
    const size = subject.count + reference.count;
    return describeEvidence(
      {
        ...topic,
        evidence: 'faceoffs',
        subject: { ...subject, size },
        reference: { ...reference, size },
      },
      kind,
      options,
    );
  }
  const formatRate = ({ count, size }: Sample): string =>
    EVIDENCE_UNITS[evidence] === 'proportion'
      ? formatPercentage(computePercentage(count, size), translator)
      : translator.formatDecimal(count / size, 2);
  return {
    detail: t(`insights.evidence.${evidence}`, { value: formatRate(subject), count: subject.size }),
    comparison: t(`insights.references.${referenceGroup}`, { value: formatRate(reference) }),
  };
}
