import { z } from 'zod';

const buildSettingsSchema = z.strictObject({
  /** Null builds an offline app. */
  serverUrl: z
    .string()
    .regex(/^https?:\/\/[^\s?#]+$/, 'Expected an https:// URL')
    .transform((url) => url.replace(/\/+$/, ''))
    .nullable(),
  /** A token with the post_client_item scope. Null turns error reports off. */
  rollbarAccessToken: z.string().min(1).nullable(),
});

/** Validates the content of buildSettings.json. Only a debug build may use plain HTTP. */
export function parseBuildSettings(
  json: unknown,
  { isRelease }: { isRelease: boolean },
): z.infer<typeof buildSettingsSchema> {
  const { data, error } = buildSettingsSchema.safeParse(json);
  if (error) throw new Error(`buildSettings.json is invalid: ${z.prettifyError(error)}`);
  if (isRelease && data.serverUrl?.startsWith('http:')) {
    throw new Error(`serverUrl ${data.serverUrl} must use https:// in a release build`);
  }
  return data;
}
