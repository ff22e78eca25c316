import { Dependencies, Injectable } from '@nestjs/common';
import nodemailer from 'nodemailer';
import { SETTINGS } from '../config/settings.module.js';

// Under the app's own timeout, so that a slow mail server does not read as "offline".
const TIMEOUT_MS = 10_000;

@Injectable()
@Dependencies(SETTINGS)
export class SmtpTransport {
  #smtp;

  constructor({ SMTP_URL, MAIL_FROM, SUPPORT_EMAIL }) {
    this.#smtp = nodemailer.createTransport(
      {
        url: SMTP_URL,
        pool: true,
        maxConnections: 10,
        maxRequeues: 1,
        connectionTimeout: TIMEOUT_MS,
        greetingTimeout: TIMEOUT_MS,
        socketTimeout: TIMEOUT_MS,
      },
      { from: MAIL_FROM, replyTo: SUPPORT_EMAIL },
    );
  }

  async send({ to, subject, text }) {
    await this.#smtp.sendMail({ to, subject, text });
  }

  onApplicationShutdown() {
    this.#smtp.close();
  }
}
