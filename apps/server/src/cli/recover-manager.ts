import { contextOf } from '../core/club/current-club';
import type { ConfigOptions } from '../core/config';
import { recoverManager } from '../features/accounts/public';
import { withApp } from './with-app';

export function recoverManagerCommand(email: string, options: ConfigOptions): Promise<void> {
  return withApp(options, async (app) => {
    const { url } = await recoverManager(await contextOf(app), email);
    console.log(
      `${email} is a manager. With the server running, choose a new password at this link within 30 minutes:\n\n  ${url}\n`,
    );
  });
}
