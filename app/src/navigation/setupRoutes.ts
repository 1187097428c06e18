export type SetupRoutes = {
  Settings: undefined;
  About: undefined;
  TeamSettings: { teamId: string };
  Actions: { teamId: string };
  ActionEdit: { teamId: string; actionId?: string };
  TextImport: { teamId: string };
  ContactsImport: { teamId: string };
  PlayerNumbers: { teamId: string; playerIds: string[] };
};
