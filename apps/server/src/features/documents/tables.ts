import type { DocumentKind } from '@club/domain/documents/schemas';

declare module '../../core/database/tables' {
  interface Tables {
    documents: { kind: DocumentKind; version: number; body: string; publishedAt: Date };
    waiverSignatures: {
      memberId: string;
      version: number;
      signerId: string;
      signedName: string;
      signedAt: Date;
      onPaper: boolean;
    };
  }
}
