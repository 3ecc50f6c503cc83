export type LinkPurpose = 'set-up' | 'activate' | 'reset-password';

declare module '../../core/database/tables' {
  interface Tables {
    accountLinks: { tokenHash: string; purpose: LinkPurpose; memberId: string | null; expiresAt: Date };
    secondFactors: { memberId: string; seed: string; confirmed: boolean; lastStep: number; recoveryHashes: string[] };
    signInFailures: { account: string; address: string; at: Date };
  }
}
