import type { User } from '@hockey/core/sync/accounts';
import type { RouteInput, RouteName, RouteOutput } from '@hockey/core/sync/routes';
import type { SyncRecord } from '@hockey/core/sync/syncRecords';
import type { Member, RemoteTeam } from '@hockey/core/sync/teams';

export interface FakeUser extends User {
  password: string;
  resetCode: string | null;
  /** One for each session. It serves as both the access token and the refresh token. */
  tokens: string[];
}

export interface FakeTeam extends Omit<RemoteTeam, 'role'> {
  members: Member[];
  /** Keyed by type and id. */
  rows: Record<string, { version: number; record: SyncRecord }>;
}

/** Plain JSON, so that the preview can share it between browser tabs. */
export interface FakeServerState {
  users: FakeUser[];
  teams: FakeTeam[];
  mails: { to: string; text: string }[];
}

export interface FakeRequest {
  state: FakeServerState;
  accessToken: string;
  getCaller: () => FakeUser;
}

export type FakeHandlers<Names extends RouteName> = {
  [Name in Names]: (input: RouteInput<Name>) => RouteOutput<Name> | undefined;
};

export function createFakeServerState(): FakeServerState {
  return { users: [], teams: [], mails: [] };
}
