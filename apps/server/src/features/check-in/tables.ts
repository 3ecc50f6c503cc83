import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    checkIns: {
      id: Generated<number>;
      memberId: string | null;
      at: Date;
      method: 'qr' | 'manual';
      result: 'allowed' | 'denied';
      reason: string | null;
      counted: boolean;
    };
  }
}
