import { StartupError } from '../common/startup.js';
import { MailService } from '../mail/mail.service.js';
import { recipient } from './ops.validator.js';

const testMail = {
  en: [
    'Otobanko test mail',
    'The mail settings work: sign-in codes and notices will arrive as this message did.',
  ],
};

export const mailCommands = [
  {
    usage: 'mail:test',
    about: 'Send one mail now, to check SMTP_URL and MAIL_FROM.',
    options: { '--to <address>': 'where to send it' },
    schema: recipient,
    async run(services, { to }) {
      try {
        await services
          .get(MailService)
          .sendNow({ email: to, language: 'en' }, testMail);
        return { to };
      } catch ({ cause }) {
        throw new StartupError(
          `The mail server at SMTP_URL did not take the mail: ${cause.message}`,
        );
      }
    },
    show: ({ to }) => [`The mail server took a test mail for ${to}.`],
  },
];
