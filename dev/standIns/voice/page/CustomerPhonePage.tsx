import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { formatPhoneNumber, normalizePhoneNumber } from '@/domain/phone';
import { CustomerHandset, type HandsetState } from './CustomerHandset';

const REGION = 'US';
/** Dana Whitfield and the Service line of the sample company. */
const DEFAULT_NUMBERS = { from: '(512) 555-0142', to: '(512) 555-0110' };

const STATUS_TEXTS: Record<HandsetState['status'], string> = {
  offline: 'No service',
  idle: 'Ready',
  calling: 'Calling…',
  incoming: 'Incoming call',
  connected: 'Connected',
  recording: 'Recording a voicemail. Hang up to leave it.',
};

const handset = new CustomerHandset();
const query = new URLSearchParams(window.location.search);

function CustomerPhonePage(): ReactElement {
  const { status, peerNumber, notice } = useSyncExternalStore(
    handset.state.subscribe,
    handset.state.get,
  );
  const [fromText, setFromText] = useState(query.get('from') ?? DEFAULT_NUMBERS.from);
  const [toText, setToText] = useState(query.get('to') ?? DEFAULT_NUMBERS.to);
  const from = normalizePhoneNumber(fromText, REGION);
  const to = normalizePhoneNumber(toText, REGION);
  const isInCall = status !== 'idle' && status !== 'offline';

  useEffect(() => handset.register(from), [from]);

  return (
    <main>
      <h1>Customer’s calls</h1>
      <label>
        Customer’s number (empty to withhold it)
        <input
          value={fromText}
          disabled={isInCall}
          onChange={(event) => setFromText(event.target.value)}
        />
      </label>
      <label>
        Business line
        <input
          value={toText}
          disabled={isInCall}
          onChange={(event) => setToText(event.target.value)}
        />
      </label>
      <article>
        <strong role="status">{STATUS_TEXTS[status]}</strong>
        {isInCall && <small>{formatPhoneNumber(peerNumber, REGION)}</small>}
        {status === 'recording' && <RecordingTimer />}
        {notice && <p>{notice}</p>}
      </article>
      {!isInCall && (
        <button disabled={!to || status === 'offline'} onClick={() => to && handset.dial(to)}>
          Call
        </button>
      )}
      {status === 'incoming' && <button onClick={() => handset.accept()}>Answer</button>}{' '}
      {isInCall && (
        <button style={{ background: 'crimson' }} onClick={() => handset.hangUp()}>
          Hang up
        </button>
      )}
      <p>
        <small>Calls use this computer’s microphone. Wear headphones to avoid feedback.</small>
      </p>
    </main>
  );
}

function RecordingTimer(): ReactElement {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds((previous) => previous + 1), 1000);
    return () => clearInterval(timer);
  }, []);
  return <small>Recorded {seconds} s</small>;
}

createRoot(document.body).render(<CustomerPhonePage />);
