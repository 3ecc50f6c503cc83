import { z } from 'zod';
import { email, id, instant, line, requiredLine } from '../common/schemas';

const LONGEST_PASSWORD = 256;
export const newPassword = z
  .string('Choose a password')
  .min(8, 'Use at least 8 characters')
  .max(LONGEST_PASSWORD, 'This password is too long');
export const linkToken = z.object({ token: z.string().min(1).max(100) });

export const signInInput = z.object({
  email,
  password: z.string('Enter your password').min(1, 'Enter your password').max(LONGEST_PASSWORD),
  /** For an account with two-step sign-in. */
  code: line(40).optional(),
});
export const sessionView = z.object({ token: z.string() });

export const activationRequest = z.object({ send: z.boolean().optional() }).nullish();
export const activationLink = z.object({ token: z.string(), url: z.string(), expiresAt: instant });
/** `email` is null when the member must choose an address of their own. */
export const activationView = z.object({ firstName: z.string(), email: z.string().nullable() });
export const activationInput = linkToken.extend({ password: newPassword, email: email.optional() });

export const resetRequest = z.object({ email });
export const resetInput = linkToken.extend({ password: newPassword });

export const passwordProof = z.object({ current: signInInput.shape.password });
export const passwordChange = passwordProof.extend({ password: newPassword });
export const emailChange = passwordProof.extend({ email });
export const deviceView = z.object({
  id,
  device: z.string(),
  current: z.boolean(),
  createdAt: instant,
  lastSeenAt: instant,
});

export const secondFactorView = z.object({ on: z.boolean(), required: z.boolean(), recoveryCodesLeft: z.int() });
export const secondFactorSetup = z.object({ secret: z.string(), uri: z.string() });
export const codeInput = z.object({ code: requiredLine(40) });
export const recoveryCodes = z.object({ codes: z.array(z.string()) });
