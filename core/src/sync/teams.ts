import { z } from 'zod';
import { idSchema } from '../records/fields';

const roleSchema = z.enum(['owner', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const remoteTeamSchema = z.object({
  teamId: idSchema,
  role: roleSchema,
  teamState: z.enum(['active', 'deleted', 'purged']),
  epoch: idSchema,
  version: z.int(),
});
export type RemoteTeam = z.infer<typeof remoteTeamSchema>;

export const invitationSchema = z.object({
  teamId: idSchema,
  /** Null until the team's record has been pushed. */
  teamName: z.string().nullable(),
  ownerUsername: z.string(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const memberSchema = z.object({
  userId: idSchema,
  username: z.string(),
  role: z.enum([...roleSchema.options, 'invited']),
});
export type Member = z.infer<typeof memberSchema>;
