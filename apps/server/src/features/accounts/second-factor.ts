import type { recoveryCodes, secondFactorSetup, secondFactorView } from '@club/domain/accounts/schemas';
import { Secret, TOTP } from 'otpauth';
import type { z } from 'zod';
import { audit } from '../../core/audit';
import { hashToken, newToken, sign } from '../../core/auth/tokens';
import type { Call, Ctx, Tx } from '../../core/context';
import { lockRows } from '../../core/database/lock';
import type { Tables } from '../../core/database/tables';
import { transaction } from '../../core/database/transaction';
import { conflict, invalid, Refusal } from '../../core/errors';
import { loadMember, lockMember } from '../members/public';
import { accountMailJob, loadLogin } from './logins';
import { provePassword } from './own-account';
import { endOtherSessions, endSessions } from './sessions';

const RECOVERY_CODES = 10;
// Long enough that a fast hash suffices.
const RECOVERY_CODE_BYTES = 15;
const STEP_MS = 30_000;
const KEY_BYTES = 20;

const loadFactor = ({ db }: Ctx, memberId: string) =>
  db.selectFrom('secondFactors').selectAll().where('memberId', '=', memberId).executeTakeFirst();
const tidy = (code: string): string => code.replace(/[\s-]/g, '').toLowerCase();

/** The database alone does not give an authenticator's key: that takes the club's secret too. */
function keyOf({ club }: Ctx, seed: string): Secret {
  return Secret.fromHex(Buffer.from(sign(club, 'second-factor', seed), 'base64url').toString('hex', 0, KEY_BYTES));
}

/** Uses up an authenticator's code or a recovery code. The caller holds the member's lock. */
async function spendCode(
  tx: Tx,
  { memberId, seed, lastStep, recoveryHashes }: Tables['secondFactors'],
  typed: string,
): Promise<void> {
  const code = tidy(typed);
  const drift = /^\d{6}$/.test(code)
    ? new TOTP({ secret: keyOf(tx, seed) }).validate({ token: code, timestamp: tx.now.getTime(), window: 1 })
    : null;
  const step = drift === null ? 0 : Math.floor(tx.now.getTime() / STEP_MS) + drift;
  const unused = recoveryHashes.filter((stored) => stored !== hashToken(code));
  if (step <= lastStep && unused.length === recoveryHashes.length)
    throw invalid('code', 'That code is wrong, or was already used.');
  await tx.db
    .updateTable('secondFactors')
    .set({ lastStep: Math.max(step, lastStep), recoveryHashes: unused })
    .where('memberId', '=', memberId)
    .execute();
}

async function recordChange(tx: Tx, memberId: string, state: 'on' | 'off'): Promise<void> {
  await audit(tx, [{ area: 'accounts', summary: `Turned ${state} two-step sign-in`, memberId }]);
  const { email } = await loadLogin(tx, memberId);
  const body = 'If you did not ask for this, change your password and tell the front desk now.';
  await accountMailJob.queue(tx, { to: email, subject: `Two-step sign-in was turned ${state}`, body });
}

/** For a sign-in whose password was right. */
export async function checkSecondFactor(tx: Tx, memberId: string, code: string | undefined): Promise<void> {
  const factor = await loadFactor(tx, memberId);
  if (!factor?.confirmed) return;
  if (!code) throw new Refusal(401, 'code_required', 'Enter the code from your authenticator app, or a recovery code.');
  await spendCode(tx, factor, code);
}

export async function describeSecondFactor(call: Call): Promise<z.infer<typeof secondFactorView>> {
  const [factor, { role }] = [await loadFactor(call, call.actor.id), await loadMember(call, call.actor.id)];
  return {
    on: factor?.confirmed ?? false,
    required: call.club.settings.staffSecondFactor && role === 'staff',
    recoveryCodesLeft: factor?.recoveryHashes.length ?? 0,
  };
}

export async function beginSecondFactor(call: Call, password: string): Promise<z.infer<typeof secondFactorSetup>> {
  const [seed, label] = [newToken(), await provePassword(call, password)];
  const totp = new TOTP({ issuer: call.club.name, label, secret: keyOf(call, seed) });
  const factor = {
    memberId: call.actor.id,
    seed,
    confirmed: false,
    lastStep: 0,
    recoveryHashes: [],
  };
  await call.db
    .insertInto('secondFactors')
    .values(factor)
    .onConflict((existing) =>
      existing.column('memberId').doUpdateSet(factor).where('secondFactors.confirmed', '=', false),
    )
    .returning('memberId')
    .executeTakeFirstOrThrow(() =>
      conflict('already_on', 'Two-step sign-in is on. Turn it off first to move it to another app.'),
    );
  return { secret: totp.secret.base32, uri: totp.toString() };
}

/** Any earlier ones stop working. */
export async function renewRecoveryCodes({ db, actor }: Call): Promise<z.infer<typeof recoveryCodes>> {
  const codes = Array.from({ length: RECOVERY_CODES }, () =>
    new Secret({ size: RECOVERY_CODE_BYTES }).base32.toLowerCase().replace(/(.{6})\B/g, '$1-'),
  );
  await db
    .updateTable('secondFactors')
    .set({ recoveryHashes: codes.map((made) => hashToken(tidy(made))) })
    .where((eb) => eb.and({ memberId: actor.id, confirmed: true }))
    .returning('memberId')
    .executeTakeFirstOrThrow(() => conflict('not_on', 'Turn on two-step sign-in first.'));
  return { codes };
}

/** Other devices are signed out, since they never gave a code. */
export function confirmSecondFactor(call: Call, code: string): Promise<z.infer<typeof recoveryCodes>> {
  return transaction(call, async (tx) => {
    const memberId = tx.actor.id;
    await lockRows(tx, 'members', [memberId]);
    const factor = await loadFactor(tx, memberId);
    if (!factor || factor.confirmed) throw conflict('not_begun', 'Start setting it up again.');
    await spendCode(tx, factor, code);
    await tx.db.updateTable('secondFactors').set({ confirmed: true }).where('memberId', '=', memberId).execute();
    await endOtherSessions(tx);
    await recordChange(tx, memberId, 'on');
    return renewRecoveryCodes(tx);
  });
}

export function removeSecondFactor(ctx: Ctx, memberId: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    const removed = await tx.db
      .deleteFrom('secondFactors')
      .where('memberId', '=', memberId)
      .returning('confirmed')
      .executeTakeFirst();
    if (removed?.confirmed) await recordChange(tx, memberId, 'off');
  });
}

/** For a lost phone: every device is signed out, and the password alone signs in again. */
export function resetSignIn(ctx: Ctx, memberId: string): Promise<void> {
  return transaction(ctx, async (tx) => {
    await lockMember(tx, memberId);
    await removeSecondFactor(tx, memberId);
    await endSessions(tx, memberId);
    await audit(tx, [{ area: 'accounts', summary: 'Signed out every device', memberId }]);
  });
}
