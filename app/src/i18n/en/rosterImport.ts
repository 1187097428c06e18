const SAVE_AS_CSV =
  'In Excel, choose Save As and then CSV UTF-8. In Google Sheets or Numbers, export as CSV.';

export const rosterImport = {
  title: 'Import players',
  import_one: 'Import {{count}} player',
  import_other: 'Import {{count}} players',
  imported_one: '{{count}} player imported',
  imported_other: '{{count}} players imported',
  source: {
    chooseFile: 'Choose a file',
    chooseFileHint: 'A CSV or text file from a spreadsheet, your club or your league’s site.',
    paste: 'Or paste your roster',
    placeholder: '9;Anna;Novak;F\n4;Ivana;Kovac;D\n30;Nora;Berg;G',
    pasteHint:
      'One player on each line: number, first name, last name, position. With a header row, the columns can be in any order.',
    pastedText: 'Pasted text',
    emptyPaste: 'Paste at least one player, or choose a file.',
    preview: 'Preview players',
  },
  preview: {
    change: 'Change',
    ready: 'Ready',
    skipped: 'Will be skipped',
    readyCount: '{{readyCount}} ready',
    skippedCount: '{{skippedCount}} will be skipped',
    line: 'Line {{lineNumber}}: {{reason}}',
    nothingToImport: 'No players to import',
    lastNameFirst: 'Last name comes first',
    lastNameFirstHint: 'Shown in games as “{{name}}”',
    includeWithoutPosition: 'Include players without a position',
    includeWithoutPositionHint: 'They start as forwards. You can change that next.',
  },
  causes: {
    unclosedQuote: 'a quotation mark is not closed or is out of place',
    tooFewColumns: 'expected number, first name, last name and position',
    tooManyColumns: 'more columns than the header has',
    missingName: 'the name is missing',
    garbledName: 'the name has damaged letters, so type it again',
    invalidName: 'not a name of 1 to 40 characters',
    invalidNumber: 'number must be 0 to 99',
    missingPosition: 'the position is missing',
    unknownPosition: '“{{detail}}” is not a position, so use G, D or F',
    ambiguousPosition: '“{{detail}}” can mean two positions, so use G, D or F',
    alreadyOnTeam: 'already on the team',
    repeatedPlayer: 'listed on an earlier line',
    numberTaken: '{{detail}} already wears {{numberText}}',
  },
  refusals: {
    tooLarge: 'This roster is larger than 1 MB. Keep only your team’s players and try again.',
    tooManyLines:
      'This roster has more than 1,000 lines. Keep only your team’s players and try again.',
    lineTooLong:
      'This text has a line of more than 20,000 characters. Put one player on each line.',
    workbook: `This is a workbook, not a text file. ${SAVE_AS_CSV}`,
    document:
      'This is a PDF, web page or formatted document, not a text file. Copy the players and paste them, or save them as CSV UTF-8.',
    encoding: `This text is not in the UTF-8 encoding, so names could be garbled. ${SAVE_AS_CSV}`,
    ambiguousNumberColumn:
      'Two columns could hold the jersey number. Name only the right one “Jersey” and try again.',
    empty:
      'There are no players in this roster. Put one player on each line, such as 9;Anna;Novak;F.',
    unreadable: 'This file could not be opened. Save a copy on this phone and try again.',
  },
  contacts: {
    title: 'Import contacts',
    search: 'Search contacts',
    select: 'Select your players',
    onTeam: 'Already on the team',
    openSettings: 'Open Settings',
    addManually: 'Add a player by hand',
    limited:
      'You have shared only some of your contacts. To see more, open Settings and change Contacts.',
    denied: {
      title: 'No access to your contacts',
      message:
        'To pick players from your contacts, open Settings and allow Contacts for Hockey Stats. Only the names that you pick are saved.',
    },
    empty: { title: 'No contacts', message: 'There are no contacts with a name to choose from.' },
    noMatch: { title: 'No one found', message: 'Check the spelling, or add the player yourself.' },
  },
  numbers: {
    title: 'Numbers and positions',
    hint: 'During a game you pick players by their number. You can also set these later.',
    skip: 'Skip for now',
    number: 'Number of {{name}}',
    numberPlaceholder: 'No.',
    position: 'Position of {{name}}',
  },
};
