export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signInToTeam: 'Sign in to a shared team',
  createAccount: 'Create account',
  notSetUp: {
    title: 'Sync is not set up',
    message:
      'This version of the app has no server. Everything else works, and your data stays on this phone.',
  },
  signedOut: {
    title: 'Share the bench',
    message:
      'An account keeps your teams on all your phones, and lets two people record the same game. Recording still works offline.',
    hint: 'Sync and share teams',
  },
  fields: {
    username: 'Username',
    usernameRule: 'Use 3 to 30 letters (a–z), digits, dots, dashes or underscores.',
    usernameHint: 'Teammates invite you by this name.',
    password: 'Password',
    passwordMissing: 'Enter your password.',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordRule: 'Use 8 to 200 characters.',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    email: 'Email',
    emailHint: 'Optional. Without it, a forgotten password cannot be reset.',
    emailRule: 'Enter an address such as coach@example.com.',
  },
  reset: {
    link: 'Forgot your password?',
    title: 'Reset password',
    message: 'We send a code to the email address of your account.',
    send: 'Send code',
    sendAgain: 'Send a new code',
    sentAgain: 'New code requested',
    sent: 'If the account “{{username}}” has an email address, a code is on its way. It works for 30 minutes.',
    code: 'Code',
    codeRule: 'Enter the 8 digits from the email.',
    confirm: 'Save and sign in',
  },
  password: {
    title: 'Change password',
    note: 'Your other phones will ask for the new password.',
    changed: 'Password changed',
  },
  email: {
    title: 'Email address',
    hint: 'For invitations and password resets',
    saved: 'Email address saved',
    removed: 'Email address removed',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'The teams of the account “{{username}}” are hidden on this phone until you sign in again.',
    unsent_one:
      '{{count}} change has not been sent. It stays on this phone, and is sent when you sign in as “{{username}}” again.',
    unsent_other:
      '{{count}} changes have not been sent. They stay on this phone, and are sent when you sign in as “{{username}}” again.',
  },
  detach: {
    action: 'Continue without an account',
    hint: 'If you can no longer sign in',
    title: 'Continue without an account?',
    message:
      'Your teams stay on this phone as your own copies. They no longer sync with the teams on the server.',
    confirm: 'Keep my own copies',
  },
  remoteData: {
    title: 'Delete remote data',
    hint: 'Erases your teams from the server',
    message:
      'This erases every team that you own from the server, and its members lose access. The teams stay on this phone, and are uploaded again only if you ask.',
    done: 'Remote data deleted',
  },
  account: {
    title: 'Delete account',
    hint: 'Also erases its remote data',
    message:
      'This erases your account and every team that you own from the server, and their members lose access. It cannot be undone. The teams on this phone stay as your own copies.',
    done: 'Account deleted',
  },
  errors: {
    signInUnreachable: 'Cannot reach sign-in',
    unreachable: 'Cannot reach the server. Check your connection and try again.',
    other: 'That did not work. Please try again.',
    invalid_credentials: 'Username or password incorrect',
    wrong_password: 'Password incorrect',
    username_taken: 'That username is taken.',
    invalid_reset_code: 'That code is wrong, used or expired.',
    user_not_found: 'Nobody has that username. Ask them to create an account first.',
    already_a_member: 'They are already on this team.',
    invitation_not_found: 'This invitation was withdrawn.',
    not_a_member: 'You no longer have access to this team',
    not_the_owner: 'Only the team’s owner can do this.',
    team_deleted: 'This team was deleted.',
    team_purged: 'This team is no longer on the server.',
    limit_reached: 'A team can have 100 members at most.',
    unauthorized: 'Sign in again to do this.',
    upgrade_required: 'Update the app to do this.',
    rate_limited: 'Too many attempts. Please try again later.',
    mail_unavailable: 'This server cannot send email. Ask the person who runs it.',
  },
};
