import { type Audience, belongsTo } from '@club/domain/members/roles';
import { createContext, useContext } from 'react';
import type { Schemas } from '@/core/api/client';

export interface SignedIn {
  me: Schemas['Member'];
  club: Schemas['Club'];
  /** What to add to this device's clock to get the server's. */
  clockSkewMs: number;
}

export const SignedInContext = createContext<SignedIn | null>(null);

/** For screens inside the shell, which shows them only once these are known. */
export function useSignedIn(): SignedIn {
  return useContext(SignedInContext) as SignedIn;
}

export function useMay(audience: Audience): boolean {
  return belongsTo(audience, useSignedIn().me);
}
