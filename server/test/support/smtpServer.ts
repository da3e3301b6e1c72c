import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

const REFUSALS = { tryLater: 451, refuse: 550 };

/** A real mail server on loopback. `manners` makes it misbehave for an address: tryLater, refuse or takeAndHangUp. */
export async function startSmtpServer() {
  const inbox = [];
  const manners = new Map();
  const sockets = new Map();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      const responseCode = REFUSALS[manners.get(address)];
      done(responseCode && Object.assign(new Error(`No ${address}`), { responseCode }));
    },
    async onData(stream, { envelope, remotePort }, done) {
      const to = envelope.rcptTo[0].address;
      inbox.push({ to, message: await text(stream) });
      if (manners.get(to) === 'takeAndHangUp') sockets.get(remotePort).destroy();
      else done();
    },
  });
  smtp.server.on('connection', (socket) => sockets.set(socket.remotePort, socket));
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    inbox,
    manners,
    reset() {
      inbox.length = 0;
      manners.clear();
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
