import { countByDueDate, findEarliestDue } from '../../database/waterScheduleQueries';
import {
  buildPremiumWidgetSnapshot,
  FREE_WIDGET_SNAPSHOT,
  type WidgetSnapshot,
} from '../../domain/widgetSnapshot';
import type { AppContext } from '../AppContext';
import { getCurrentDate } from '../currentTime';
import { readIsPremium } from '../premium/entitlement';

async function buildWidgetSnapshot({ database, clock }: AppContext): Promise<WidgetSnapshot> {
  if (!(await readIsPremium(database, clock))) {
    return FREE_WIDGET_SNAPSHOT;
  }
  return buildPremiumWidgetSnapshot(
    await findEarliestDue(database),
    await countByDueDate(database),
    getCurrentDate(clock),
  );
}

export async function syncWidgetSnapshot(context: AppContext): Promise<void> {
  await context.widget.writeSnapshot(await buildWidgetSnapshot(context));
}
