export type LinkPurpose = 'set-up' | 'activate' | 'reset-password';

declare module '../../core/database/tables' {
  interface Tables {
    accountLinks: { tokenHash: string; purpose: LinkPurpose; memberId: string | null; expiresAt: Date };
    signInFailures: { account: string; address: string; at: Date };
  }
}
