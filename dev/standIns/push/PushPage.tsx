import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { usePolledJson } from '@/dev/standIns/pages/usePolledJson';
import type { AddressedPush } from '@/functions/src/push/pushMessage';

function PushEntry({ push, index }: { push: AddressedPush; index: number }): ReactElement {
  const recipient = <small>To {push.token.slice(0, 16)}</small>;
  if (push.type === 'ring') {
    return (
      <article>
        {recipient}
        <strong>Call from {push.payload.caller_name}</strong>
      </article>
    );
  }
  return (
    <article>
      {recipient}
      <strong>{push.payload.title}</strong>
      <p>{push.payload.body}</p>
      <button onClick={() => fetch(`/push/messages/${index}/tap`, { method: 'POST' })}>
        Tap on the phone
      </button>
    </article>
  );
}

function PushPage(): ReactElement {
  const pushes = usePolledJson<AddressedPush[]>('/push/messages') ?? [];
  return (
    <main>
      <h1>Pushes</h1>
      {pushes.length === 0 && <small>Notifications for signed-in previews appear here.</small>}
      {pushes.map((push, index) => <PushEntry key={index} push={push} index={index} />).reverse()}
    </main>
  );
}

createRoot(document.body).render(<PushPage />);
