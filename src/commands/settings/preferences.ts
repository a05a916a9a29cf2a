import * as z from 'zod';
import { updateSettings } from '../../database/settingsRepository';
import type { TimeOfDay } from '../../domain/localTime';
import type { Appearance } from '../../domain/settings';
import { t } from '../../i18n/i18n';
import type { AppContext } from '../AppContext';
import { commitWrite } from '../commitWrite';
import { parseInput } from '../inputSchemas';

function createTimePartSchema(maxValue: number): z.ZodInt {
  const message = t('settings.reminderTime.invalid');
  return z.int(message).min(0, message).max(maxValue, message);
}

const timeOfDaySchema = z.object({
  hour: createTimePartSchema(23),
  minute: createTimePartSchema(59),
});

export async function setReminderTime(context: AppContext, time: TimeOfDay): Promise<void> {
  const { hour, minute } = parseInput(timeOfDaySchema, time);
  await commitWrite(context, (transaction) =>
    updateSettings(transaction, { reminderHour: hour, reminderMinute: minute }),
  );
}

export function setAppearance(context: AppContext, appearance: Appearance): Promise<void> {
  return commitWrite(context, (transaction) => updateSettings(transaction, { appearance }));
}
