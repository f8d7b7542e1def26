import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createPageRouter } from '@/dev/standIns/pages/createPageRouter';
import type { StandIn } from '@/dev/standIns/standIn';
import type { Mail } from '@/functions/src/mail/mailer';

export interface MailStandIn extends StandIn {
  port: number;
  /** Newest first. */
  mails: Mail[];
  /** While true, each message is refused after its content has been received. */
  isFailing: boolean;
}

/** An SMTP server that keeps what it receives, and a page that shows it. */
export async function startMailStandIn(host: string, port: number): Promise<MailStandIn> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, finish) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        if (standIn.isFailing) return finish(new Error('The mail stand-in is set to fail'));
        standIn.mails.unshift(
          ...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })),
        );
        finish();
      }, finish);
    },
  });
  const listener = smtpServer.listen(port, host);
  await once(listener, 'listening');

  const router = createPageRouter(path.join(__dirname, 'MailboxPage.tsx'));
  router.get('/messages', (_request, response) => response.json(standIn.mails));
  const standIn: MailStandIn = {
    router,
    port: (listener.address() as AddressInfo).port,
    mails: [],
    isFailing: false,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
  return standIn;
}
