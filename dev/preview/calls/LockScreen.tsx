import { useSyncExternalStore, type CSSProperties, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { getForegroundCall, type PhoneCall } from '@/services/calls/callState';
import { previewCallUi } from './PreviewCallUi';

const SCREEN_STYLE: CSSProperties = {
  position: 'fixed',
  inset: 0,
  display: 'grid',
  alignContent: 'space-between',
  justifyItems: 'center',
  padding: '96px 16px 48px',
  font: '17px system-ui, sans-serif',
  textAlign: 'center',
  color: 'white',
  background: 'linear-gradient(darkslategray, black)',
};

/**
 * With `?locked` in the address, shows a lock screen and resolves when it is unlocked. The app's
 * services run meanwhile with no screen mounted, as they do when a call wakes a killed app.
 */
export async function waitUntilUnlocked(): Promise<void> {
  if (!new URLSearchParams(window.location.search).has('locked')) return;
  const root = createRoot(document.body.appendChild(document.createElement('div')));
  await new Promise<void>((resolve) => root.render(<LockScreen onUnlock={resolve} />));
  root.unmount();
  window.history.replaceState(null, '', '/');
}

function LockScreen({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const call = getForegroundCall(
    useSyncExternalStore(previewCallUi.calls.subscribe, previewCallUi.calls.get),
  );
  return (
    <main aria-label="Lock screen" style={SCREEN_STYLE}>
      {call ? <NativeCall call={call} /> : <h1>Locked</h1>}
      <LockScreenButton label="Unlock" color="dimgray" onClick={onUnlock} />
    </main>
  );
}

function NativeCall({ call }: { call: PhoneCall }): ReactElement {
  const { id: callId, isMuted } = call;
  const isRinging = call.phase === 'ringing';
  return (
    <section aria-label="Native call">
      <p>Porchline · {call.line.label}</p>
      <h1>{call.party.displayName}</h1>
      <p role="status">{call.phase}</p>
      <LockScreenButton
        label={isRinging ? 'Decline' : 'End'}
        color="crimson"
        onClick={() => previewCallUi.events.emit({ type: 'ended', callId })}
      />
      {isRinging ? (
        <LockScreenButton
          label="Accept"
          color="green"
          onClick={() => previewCallUi.pressAnswer(callId)}
        />
      ) : (
        <LockScreenButton
          label={isMuted ? 'Unmute' : 'Mute'}
          color="dimgray"
          onClick={() =>
            previewCallUi.events.emit({ type: 'muteChanged', callId, isMuted: !isMuted })
          }
        />
      )}
    </section>
  );
}

interface LockScreenButtonProps {
  label: string;
  color: string;
  onClick: () => void;
}

function LockScreenButton({ label, color, onClick }: LockScreenButtonProps): ReactElement {
  const style = { width: 84, height: 84, margin: 24, border: 0, borderRadius: 42, font: 'inherit' };
  return (
    <button style={{ ...style, color: 'white', background: color }} onClick={onClick}>
      {label}
    </button>
  );
}
