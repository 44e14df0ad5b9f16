import {once} from 'node:events';
import {text as readText} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

/** A loopback SMTP server. `messages` collects the raw text of each message that it accepts. */
export async function startSmtpInbox(options = {}) {
  const messages: string[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, _session, accept) {
      messages.push(await readText(stream));
      accept();
    },
    ...options,
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    messages,
    getLatestCode: () => messages.at(-1)?.match(/^Subject: (\d{6}) /m)?.[1],
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
