import { HOST } from './ports.js';
import { developmentUrl } from './postgres.js';

export const PORTS = {
  api: 3000,
  preview: 5173,
  inbox: 5174,
  cardTerminal: 5175,
};

/** What every local server shares, whether it runs for development, a test or the benchmark. */
export const LOCAL_SETTINGS = {
  HOST,
  APP_SECRET: 'for-local-use-only-for-local-use-only',
  MAIL_FROM: 'Otobanko <otobanko@distributor.example>',
  SUPPORT_EMAIL: 'destek@distributor.example',
  PRIVACY_URL: 'https://distributor.example/kvkk',
};

export const developmentSettings = () => ({
  ...LOCAL_SETTINGS,
  DATABASE_URL: developmentUrl(),
  PORT: PORTS.api,
  PUBLIC_URL: `http://${HOST}:${PORTS.preview}/api`,
  SMTP_URL: `smtp://${HOST}:${PORTS.inbox}`,
});
