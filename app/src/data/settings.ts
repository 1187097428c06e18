import { CLOCK_DIRECTIONS } from '@hockey/core/game/clockText';
import { LANGUAGES } from '@hockey/core/locales/languages';
import { DEFAULT_GAME_FORMAT, gameFormatSchema } from '@hockey/core/records/game';
import { z } from 'zod';
import { runWriteTransaction, type Database } from './database/database';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  /** The report language. Null follows the device. */
  language: z.enum(LANGUAGES).nullable().default(null),
  defaultPeriods: gameFormatSchema.shape.periods.default(DEFAULT_GAME_FORMAT.periods),
  defaultPeriodMinutes: gameFormatSchema.shape.periodMinutes.default(
    DEFAULT_GAME_FORMAT.periodMinutes,
  ),
  clockDirection: z.enum(CLOCK_DIRECTIONS).default('down'),
  theme: z.enum(THEME_SETTINGS).default('system'),
});

/** Settings belong to this device and are never synced. */
export type Settings = z.infer<typeof settingsSchema>;

export async function getSettings(database: Database): Promise<Settings> {
  const rows = await database.sql.selectFrom('setting').selectAll().execute();
  return settingsSchema.parse(
    Object.fromEntries(rows.map((row) => [row.name, JSON.parse(row.valueJson)])),
  );
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const settings = settingsSchema.parse({ ...(await getSettings(transaction)), ...changes });
    const rows = Object.entries(settings).map(([name, value]) => ({
      name,
      valueJson: JSON.stringify(value),
    }));
    await transaction.sql.replaceInto('setting').values(rows).execute();
  });
}
