import { ConfigModule, registerAs } from '@nestjs/config';
import { readSettings } from './settings.js';

const settings = registerAs('settings', () => readSettings(process.env));

export const SETTINGS = settings.KEY;

/** Reads the environment, and under it the `.env` file of the working directory. */
export const SettingsModule = ConfigModule.forRoot({
  isGlobal: true,
  load: [settings],
});
