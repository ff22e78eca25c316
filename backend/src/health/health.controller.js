import { Controller, Dependencies, Get } from '@nestjs/common';
import { Public } from '../common/access.js';
import { Refusal } from '../common/refusal.js';
import { SETTINGS } from '../config/settings.module.js';
import { ping } from '../database/connect.js';
import { DATABASE } from '../database/database.module.js';

@Controller()
@Public()
@Dependencies(DATABASE, SETTINGS)
export class HealthController {
  constructor(db, settings) {
    this.db = db;
    this.settings = settings;
  }

  @Get('health')
  async health() {
    try {
      await ping(this.db);
      return { status: 'ok' };
    } catch {
      throw new Refusal('unavailable');
    }
  }

  @Get('about')
  about() {
    return {
      supportEmail: this.settings.SUPPORT_EMAIL,
      privacyUrl: this.settings.PRIVACY_URL,
    };
  }
}
