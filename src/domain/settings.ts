import type { Timestamp } from './localTime';

export const APPEARANCES = ['dark', 'light', 'system'] as const;

export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  reminderHour: number;
  reminderMinute: number;
  diagnosticsOn: boolean;
  appearance: Appearance;
  lastBackupAt: Timestamp | null;
}

export const DEFAULT_SETTINGS: Settings = {
  reminderHour: 9,
  reminderMinute: 0,
  diagnosticsOn: false,
  appearance: 'dark',
  lastBackupAt: null,
};
