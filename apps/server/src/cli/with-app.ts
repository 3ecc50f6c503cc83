import { type ConfigOptions, readConfig } from '../core/config';
import type { App } from '../core/context';
import { openEngine } from '../core/database/database';
import { closeApp, openApp } from '../open-app';
import { createServices } from '../services/create-services';

/** Opens the club for one command, and closes it cleanly however the command ends. */
export async function withApp(options: ConfigOptions, work: (app: App) => Promise<void>): Promise<void> {
  const config = readConfig(options, process.env);
  const services = createServices(config);
  const engine = await openEngine(config);
  try {
    const app = await openApp(config, engine, services);
    await work(app).finally(() => closeApp(app));
  } finally {
    await engine.close();
  }
}
