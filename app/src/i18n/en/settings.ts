export const settings = {
  title: 'Settings',
  teams: 'Teams',
  teamHint: 'Actions, sharing, backup',
  reports: 'Statistics and reports',
  language: {
    title: 'Report language',
    hint: 'Used for statistics and the reports that you send.',
    device: 'Device default',
    names: {
      en: 'English',
      de: 'Deutsch',
      it: 'Italiano',
      fr: 'Français',
      es: 'Español',
      nb: 'Norsk',
      da: 'Dansk',
      cs: 'Čeština',
      sk: 'Slovenčina',
      sv: 'Svenska',
      hr: 'Hrvatski',
      ru: 'Русский',
    },
  },
  defaults: {
    title: 'Game defaults',
    hint: 'Used for a team’s first game. Later games start with the format of an earlier one.',
  },
  display: 'Display',
  clock: { title: 'Game clock', down: 'Counts down', up: 'Counts up' },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  data: 'Your data',
  deletion: {
    title: 'Delete local data?',
    message:
      'This erases every team, player, game, sent report and setting on this phone. Whatever is not synced or in a backup file is lost for good.',
    confirm: 'Delete local data',
    done: 'Local data deleted',
  },
  app: 'App',
  about: {
    title: 'About',
    version: 'Version {{version}}',
    dataTitle: 'What leaves your phone',
    local: {
      title: 'Without an account',
      text: 'Your teams, players and games are stored on this phone and are not sent to our server.',
    },
    sync: {
      title: 'With an account',
      text: 'Your sign-in details and the teams that you sync go to our server. Members of a team see all of its players, games and sent reports.',
    },
    sharing: {
      title: 'Reports and backups',
      text: 'They go only where you send them. Anyone who has a backup file can read the whole team.',
    },
    contacts: {
      title: 'Contacts',
      text: 'Your address book is never uploaded. Only the names that you pick are saved, as players.',
    },
    errors: {
      title: 'Error reports',
      text: 'Crashes and sync errors can be sent to Rollbar with the app version. They contain no player names.',
    },
  },
  team: {
    title: 'Team settings',
    editHint: 'Name and category',
    actionsHint: 'Choose what you record in a game',
  },
  backup: {
    title: 'Backup',
    export: 'Export backup',
    exportHint:
      'One file with this team’s players, games and reports. Keep it somewhere other than this phone, and restore it from Settings on any phone.',
    exportFailed:
      'The backup could not be exported. Check that the phone has free storage and try again.',
    exporting: 'Preparing the backup',
    fileTitle: 'Backup {{date}} {{name}}',
    restore: 'Restore backup',
    restoreHint: 'Add a team from a backup file. To make a backup, open a team’s settings.',
    checking: 'Checking the backup',
    confirmTitle: 'Restore {{name}}?',
    confirmMessage:
      'This backup is from {{date}}. It is added as a new team, and nothing on this phone is changed.',
    confirm: 'Restore as a new team',
    restoring: 'Restoring the team',
    keepOpen: 'Keep the app open until this is done.',
    restored: '{{name}} restored',
    refusalTitle: 'Nothing was restored',
    refusals: {
      notBackup:
        'This file is not a Hockey Stats backup. Choose a file that was made with Export backup.',
      newerVersion:
        'This backup was made by a newer version of Hockey Stats. Update the app and try again.',
      damaged: 'This backup is damaged or incomplete. Download it again, or choose another copy.',
      tooLarge: 'This file is larger than 150 MB, which is more than a backup can hold.',
      unreadable:
        'This file could not be opened as a backup. Check that it is the right one, save a copy on this phone and try again.',
    },
    exportTooLarge: 'This team is too large for one backup file, which holds 150 MB.',
  },
  actions: {
    title: 'Actions',
    hint: 'An action that is off has no button in a game and is left out of the statistics. What you recorded is kept.',
    reorder: 'Reorder',
    reorderHint: 'During a game, the buttons appear in this order.',
    moveUp: 'Move {{name}} up',
    moveDown: 'Move {{name}} down',
    large: 'Large buttons',
    small: 'Small buttons',
    location: 'Ask for the shot’s location',
    locationLabel: '{{name}} location',
    custom: 'Custom actions',
    customCount: '{{customCount}} of {{limit}}',
    customHint:
      'Count anything else that you coach, such as zone entries. Custom actions never change the score.',
    add: 'Add custom action',
    limit: 'A team can have {{limit}} custom actions. Delete one to add another.',
    overLimit:
      'This team has {{customCount}} custom actions, because some were added on different phones. All are kept. You can add another once there are fewer than {{limit}}.',
    better: 'More is better',
    worse: 'More is worse',
    form: {
      newTitle: 'New custom action',
      editTitle: 'Edit custom action',
      name: 'Name',
      namePlaceholder: 'Zone entry',
      nameHint: 'A short name fits best on its button.',
      nameTaken: 'This team already has an action with that name.',
      meaning: 'In the statistics',
      meaningHint: 'Decides whether the highest count is shown as the best or the worst.',
    },
    deletion: {
      title: 'Delete {{name}}?',
      message_zero: 'Nothing has been recorded with this action.',
      message_one:
        'It has been recorded {{count}} time. That entry leaves the score sheet and the statistics. To keep it, turn the action off instead.',
      message_other:
        'It has been recorded {{count}} times. Those entries leave the score sheets and the statistics. To keep them, turn the action off instead.',
      confirm: 'Delete action',
    },
  },
};
