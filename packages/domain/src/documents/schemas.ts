import { z } from 'zod';
import { forMember, instant, prose, requiredLine, wholeNumber } from '../common/schemas';
import { personView } from '../members/schemas';

export const DOCUMENT_KINDS = ['privacy', 'terms', 'waiver'] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const DOCUMENT_TITLES: Record<DocumentKind, string> = {
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  waiver: 'Waiver',
};

export const documentParams = z.object({ kind: z.enum(DOCUMENT_KINDS) });
/** Left out, the latest. */
export const documentQuery = z.object({ version: z.coerce.number().int().min(1).max(1_000_000).optional() });
export const documentInput = z.object({ body: prose(50_000).min(1, 'This is required') });
/** Version 0 is the text that a new club starts with, which for the waiver is none. */
export const documentView = z
  .object({ version: z.int(), body: z.string(), publishedAt: instant.nullable() })
  .meta({ id: 'Document' });

export const signatureInput = z.object({
  version: wholeNumber(1, 1_000_000),
  name: requiredLine(200),
  ...forMember.shape,
});
export const waiverStanding = personView
  .extend({
    state: z.enum(['none', 'signed', 'missing', 'needs_guardian']),
    signedName: z.string().nullable(),
    signedAt: instant.nullable(),
    onPaper: z.boolean().nullable(),
  })
  .meta({ id: 'WaiverStanding' });
