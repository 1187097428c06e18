export const schedule = {
  defaultTournamentName: 'League',
  seasons: {
    add: 'Add season',
    new: 'New season',
    edit: 'Edit season',
    active: 'Active',
    name: 'Season name',
    startDate: 'Start date',
    endDate: 'End date',
    invalidDates: 'The end date must not be before the start date.',
    emptyTitle: 'No seasons',
    emptyMessage: 'A season holds your tournaments and their games.',
    deletion: {
      title: 'Delete {{name}}?',
      message:
        'This deletes the season with its tournaments, {{games}} and their statistics. It cannot be undone.',
      emptyMessage: 'This deletes the season and its tournaments. It has no games.',
      confirm: 'Delete season',
    },
  },
  tournaments: {
    title: 'Tournaments',
    add: 'Add tournament',
    new: 'New tournament',
    edit: 'Edit tournament',
    name: 'Tournament name',
    type: 'Type',
    typeHint: 'Optional, such as League, Cup or Friendly.',
    emptyTitle: 'No tournaments',
    emptyMessage: 'Every game belongs to a tournament, such as your league or a cup.',
    deletion: {
      title: 'Delete {{name}}?',
      message:
        'This deletes the tournament with its {{games}} and their statistics. It cannot be undone.',
      emptyMessage: 'This tournament has no games, so no statistics are lost.',
      confirm: 'Delete tournament',
    },
  },
  recentGames: 'Latest games',
};
