export const teams = {
  title: 'Teams',
  newTeam: 'New team',
  editTeam: 'Edit team',
  drawer: {
    subtitle: 'Statistics from the bench',
    home: 'Home',
    sentReports: 'Sent reports',
    settings: 'Settings',
  },
  welcome: {
    title: 'Every play in two taps',
    message:
      'Record games from the bench and see where your team is strong. Works offline, with no account.',
    signedIn:
      'Create a team, or ask a team’s owner to invite your username, “{{username}}”. Invitations appear here.',
    illustration: 'A rink with a map of shots',
    create: 'Create your first team',
  },
  card: {
    sample: 'Sample',
    recordLabel: 'W–L–T',
    lastGame: 'Last: {{score}} {{opponent}}',
    nextGame: 'Next: {{opponent}}',
    noGames: 'No games played yet',
    gameInProgress: 'Game in progress',
    noPlayers: 'Add your players to get started',
    addPlayers: 'Add players',
    newGameFor: 'New game, {{team}}',
  },
  live: { status: 'Live · {{time}}', resume: 'Resume game' },
  tabs: { players: 'Players', seasons: 'Seasons', statistics: 'Statistics' },
  form: {
    name: 'Team name',
    category: 'Category',
    categoryHint: 'Optional, such as Women, Men or Under 14.',
    newTeamNote:
      'The team starts with the current season and a tournament called League. You can change both.',
  },
  deletion: {
    title: 'Delete {{name}}?',
    message:
      'This deletes the team with its {{players}}, {{games}} and all statistics. It cannot be undone.',
    sharedMessage:
      'This deletes the team with its {{players}}, {{games}} and all statistics, also from the server and from every member’s phone. It cannot be undone.',
    confirm: 'Delete team',
  },
};
