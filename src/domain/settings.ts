import { z } from 'zod';

/** Preferences of this device. They are not synced. */
export const settingsSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  unit: z.enum(['in', 'cm']),
  isHapticsEnabled: z.boolean(),
  isReminderEnabled: z.boolean(),
  reminderTime: z.object({ hour: z.int().min(0).max(23), minute: z.int().min(0).max(59) }),
  chartStyle: z.enum(['symbols', 'colors', 'both']),
  hasSeenViewerHint: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  unit: 'in',
  isHapticsEnabled: true,
  isReminderEnabled: false,
  reminderTime: { hour: 19, minute: 0 },
  chartStyle: 'both',
  hasSeenViewerHint: false,
};
