import { type Config, type ConfigOptions, readConfig } from '../core/config';
import type { App } from '../core/context';
import { openEngine } from '../core/database/database';
import type { Engine } from '../core/database/engine';
import { closeApp, openApp } from '../open-app';
import { createServices } from '../services/create-services';

export async function withEngine(config: Config, work: (engine: Engine) => Promise<void>): Promise<void> {
  const engine = await openEngine(config);
  await work(engine).finally(() => engine.close());
}

/** Opens the club for one command, and closes it cleanly however the command ends. */
export async function withApp(options: ConfigOptions, work: (app: App) => Promise<void>): Promise<void> {
  const config = readConfig(options, process.env);
  const services = createServices(config);
  await withEngine(config, async (engine) => {
    const app = await openApp(config, engine, services);
    await work(app).finally(() => closeApp(app));
  });
}
