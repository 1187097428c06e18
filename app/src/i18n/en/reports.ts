export const reports = {
  email: 'Email',
  share: {
    title: 'Share report',
    hint: 'As a PDF or for a spreadsheet',
    language: 'Report language: {{language}}',
    pdf: 'PDF',
    pdfHint: 'The whole report, ready to print',
    csv: 'CSV',
    csvHint: 'Its tables, for a spreadsheet',
  },
  list: {
    title: 'Sent reports',
    emptyTitle: 'No reports yet',
    emptyMessage:
      'Tap Email on the statistics of a game, a season or a player. A copy of each report is kept here.',
    showTeams: 'Go to teams',
  },
  viewer: {
    title: 'Sent report',
    sendAgain: 'Send again',
    sharePdf: 'Share PDF',
  },
  delete: {
    label: 'Delete report',
    title: 'Delete this report?',
    message:
      'This copy is removed from Sent reports. Your statistics and sent emails are not affected.',
  },
  errors: {
    tooLarge: 'This report is too long to send. You can still share its tables as CSV.',
    pdf: 'The PDF could not be created. Check your phone’s free storage, then send the report again from Sent reports.',
    mail: 'Your mail app could not take the report. You can send it again or share it from Sent reports.',
    share: 'The report could not be shared. You can try again from Sent reports.',
    csv: 'The CSV file could not be shared. Check your phone’s free storage and try again.',
  },
};
