export const CACHE_ONLY_FINISHED_GAMES = [
  "DELETE FROM box_score_cache WHERE status <> 'finished'",
  'ALTER TABLE box_score_cache DROP COLUMN status',
];
