import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback that keeps what it is sent. */
export async function mailServer(port = 0) {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      // A sender that is killed leaves its mail unfinished.
      const message = await text(stream).catch(() => null);
      if (message) received.push({ to: envelope.rcptTo.map(({ address }) => address), message });
      done();
    },
  });
  // A sender that is killed resets its connection.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    port: smtp.server.address().port,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    lastCode: () => received.map(({ message }) => message.match(/^Subject: (\d{6})/m)?.[1]).findLast(Boolean),
    received,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
