import { OLDEST_GENERATION } from '@club/domain/club/app-generation';
import type { checklistView, clubChanges, clubView } from '@club/domain/club/schemas';
import { sql } from 'kysely';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { updateClub } from '../../core/club/current-club';
import type { Call, Ctx } from '../../core/context';
import { transaction } from '../../core/database/transaction';
import { invalid } from '../../core/errors';
import { publish } from '../../core/live/publish';
import { describeSecondFactor } from '../accounts/public';

export function describeClub({ club, now }: Ctx): z.infer<typeof clubView> {
  return { ...club, now, oldestApp: OLDEST_GENERATION, setUp: club.setUpAt !== null };
}

export function checkedTimeZone(timeZone: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw invalid('timeZone', 'Choose a time zone such as America/Chicago.');
  }
}

export function changeClub(call: Call, { name, timeZone, settings = {} }: z.infer<typeof clubChanges>): Promise<void> {
  return transaction(call, async (tx) => {
    if (settings.staffSecondFactor && !(await describeSecondFactor(tx)).on)
      throw invalid('settings.staffSecondFactor', 'Turn on your own two-step sign-in first, under Account.');
    const stored = await tx.db.selectFrom('club').selectAll().forUpdate().executeTakeFirstOrThrow();
    await updateClub(tx.db, {
      name,
      timeZone: timeZone && checkedTimeZone(timeZone),
      settings: { ...stored.settings, ...settings },
    });
    const before: Record<string, unknown> = { ...call.club, ...call.club.settings };
    const changed = Object.entries({ name, timeZone, ...settings }).filter(
      ([key, value]) => value !== undefined && String(value) !== String(before[key]),
    );
    await audit(
      tx,
      changed.map(([key, value]) => ({ area: 'settings', summary: `Changed ${key} from ${before[key]} to ${value}` })),
    );
    await publish(tx, ['/api/']);
  });
}

export async function loadChecklist({ db }: Ctx): Promise<z.infer<typeof checklistView>> {
  return db
    .selectNoFrom([
      sql<boolean>`exists (select from courts)`.as('hasCourt'),
      sql<boolean>`exists (select from classes)`.as('hasClass'),
      sql<boolean>`exists (select from members where role = 'member')`.as('hasMembers'),
    ])
    .executeTakeFirstOrThrow();
}
