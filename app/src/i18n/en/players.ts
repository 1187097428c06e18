export const players = {
  add: 'Add player',
  importContacts: 'Import contacts',
  importText: 'Import text file',
  alsoWornBy: 'Also worn by {{name}}',
  newPlayer: 'New player',
  editPlayer: 'Edit player',
  sections: { F: 'Forwards', D: 'Defence', G: 'Goalies', inactive: 'Inactive' },
  empty: {
    title: 'No players yet',
    message: 'Add your roster once. During a game you pick players by their number.',
  },
  form: {
    firstName: 'First name',
    lastName: 'Last name',
    number: 'Number',
    numberHint: '0 to 99. Leave it blank if you do not know it yet.',
    position: 'Position',
    active: 'Active',
    activeHint: 'Only active players can be dressed for a game.',
    invalidNumber: 'Enter a number from 0 to 99.',
    numberTaken: '{{name}} already wears {{number}}.',
    saveAndAdd: 'Save and add another',
    added: '{{name}} added',
  },
  deletion: {
    title: 'Delete {{name}}?',
    message: 'This removes the player from the team and from games that have not started.',
    confirm: 'Delete player',
  },
  recordedGames_one:
    'This player is in {{count}} recorded game and cannot be deleted. Turn off Active when they leave the team.',
  recordedGames_other:
    'This player is in {{count}} recorded games and cannot be deleted. Turn off Active when they leave the team.',
};
