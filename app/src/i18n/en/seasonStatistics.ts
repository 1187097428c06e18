export const seasonStatistics = {
  exploreSample: 'Explore a sample team',
  editPlayer: 'Edit player',
  openPlayer: '{{name}}, player page',
  seasonLink: 'Season statistics',
  tournamentLink: 'Tournament statistics',
  gaps: {
    titles: {
      missingOnIce: 'Goals missing on-ice players',
      missingPlayer: 'Entries without a player',
      scoreOnly: 'Games with only a score',
      noShots: 'Games without shots',
      noSaves: 'Games without saves',
      untimed: 'Games without the clock',
    },
    showMore: 'Show earlier games',
    emptyTitle: 'Everything is complete',
    emptyMessage: 'Nothing is missing here any more.',
  },
};
