import { z } from 'zod';
import { idSchema } from '../records/fields';

export const RESET_CODE_LENGTH = 8;

/** ASCII only, so that no two usernames look alike. They are compared in lowercase. */
export const usernameSchema = z
  .string()
  .trim()
  .toLowerCase()
  .regex(/^[a-z0-9._-]{3,30}$/);
export const passwordSchema = z.string().min(1).max(200);
export const newPasswordSchema = passwordSchema.min(8);
export const emailSchema = z.string().trim().max(254).pipe(z.email());
export const resetCodeSchema = z.string().trim().length(RESET_CODE_LENGTH).regex(/^\d+$/);

export const userSchema = z.object({
  id: idSchema,
  username: z.string(),
  email: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;
