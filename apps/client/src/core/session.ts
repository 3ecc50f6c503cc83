import { create } from 'zustand';
import { persister, queryClient } from '@/core/api/query-client';
import { holdsToken } from '@/platform/host';
import { getRandomValues } from '@/platform/random';
import { readSession, writeSession } from '@/platform/session-storage';

interface Session {
  /** Names this sign-in on this device. It is no secret. */
  id: string;
  token?: string | undefined;
}

export const useSession = create<{ session: Session | null }>(() => ({ session: JSON.parse(readSession() ?? 'null') }));

export function authHeaders(): Record<string, string> {
  const token = useSession.getState().session?.token;
  return token ? { authorization: `Bearer ${token}` } : {};
}

/** Starts a session with the server's token, or with null ends it. Either way, nothing of the last one is kept. */
export async function setSession(token: string | null): Promise<void> {
  // `newId` would bring its library into the first load.
  const id = getRandomValues(new Uint8Array(12)).join('.');
  const session = token === null ? null : { id, token: holdsToken ? token : undefined };
  await writeSession(session && JSON.stringify(session));
  queryClient.clear();
  useSession.setState({ session });
  await persister.removeClient();
}
