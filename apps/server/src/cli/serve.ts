import { contextOf } from '../core/club/current-club';
import type { ConfigOptions } from '../core/config';
import { issueLink } from '../features/accounts/public';
import { runServer } from './run-server';
import { withApp } from './with-app';

export function serve(options: ConfigOptions): Promise<void> {
  return withApp(options, (app) =>
    runServer(app, async () => {
      const ctx = await contextOf(app);
      if (ctx.club.setUpAt) return console.log(`${ctx.club.name} is open at ${app.config.publicUrl}`);
      const { url } = await issueLink(ctx, 'set-up', null);
      console.log(`Listening at ${app.config.publicUrl}\n\nSet up your club with this one-time link:\n\n  ${url}\n`);
    }),
  );
}
