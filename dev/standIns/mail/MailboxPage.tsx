import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { usePolledJson } from '@/dev/standIns/pages/usePolledJson';
import type { Mail } from '@/functions/src/mail/mailer';

function MailboxPage(): ReactElement {
  const mails = usePolledJson<Mail[]>('/mail/messages') ?? [];
  return (
    <main>
      <h1>Mailbox</h1>
      {mails.length === 0 && <small>Sign-in codes and invitations appear here.</small>}
      {mails.map((mail, index) => (
        <article key={mails.length - index}>
          <small>To {mail.to}</small>
          <strong>{mail.subject}</strong>
          <p>{mail.text}</p>
        </article>
      ))}
    </main>
  );
}

createRoot(document.body).render(<MailboxPage />);
