export type AccountRoutes = {
  Account: undefined;
  SignIn: undefined;
  Register: undefined;
  ResetPassword: { username: string };
  UploadTeams: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  DeleteFromServer: { target: 'remoteData' | 'account' };
  Members: { teamId: string };
};
