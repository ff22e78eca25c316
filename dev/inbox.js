import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { HOST, listen } from './ports.js';

async function read(stream, { rcptTo }) {
  const { subject, text, html, headers } = await PostalMime.parse(
    await buffer(stream),
  );
  const code = /: (\d{4}) (\d{4})$/.exec(subject)?.slice(1).join('');
  return {
    id: randomUUID(),
    to: rcptTo.map(({ address }) => address).join(),
    subject,
    text,
    html,
    headers,
    code,
    at: new Date(),
  };
}

/** A real SMTP server that keeps what it gets in `mails`, oldest first, and passes nothing on. */
export async function startInbox({ port } = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      read(stream, envelope).then(mail => {
        mails.push(mail);
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});

  const sockets = new Set();
  let isDown = false;
  smtp.server.on('connection', socket => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
    if (isDown) socket.destroy();
  });

  return {
    url: `smtp://${HOST}:${await listen(smtp.server, port)}`,
    mails,

    /** Drops every connection until `act` is done. It keeps its port, so nothing else can take it. */
    async downDuring(act) {
      isDown = true;
      for (const socket of sockets) socket.destroy();
      try {
        await act();
      } finally {
        isDown = false;
      }
    },

    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
