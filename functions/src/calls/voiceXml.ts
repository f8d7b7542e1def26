import escapeHtml from 'escape-html';
import type { Call } from '@/domain/documents';
import type { Settings } from '@/functions/src/settings';
import type { CallContext } from './callContext';
import { RINGBACK_SEGMENT_S } from './ringback';

const OUTGOING_TIMEOUT_S = 60;
/** Shorter than a mobile phone rings, so that the line's voicemail answers before the phone's. */
const FALLBACK_TIMEOUT_S = 15;
const QUEUE_TIMEOUT_S = 10;
const VOICEMAIL_MAX_LENGTH_S = 180;
const SEGMENTS_PER_RINGBACK_CYCLE = 3;

const HANGUP_XML = '<Hangup/>';
export const LEAVE_XML = '<Leave/>';
export const REJECT_XML = '<Reject/>';

/** Returns the verbs for the customer's leg. They depend only on the call's state, so a repeated webhook is harmless. */
export function renderCustomerVerbs(
  settings: Settings,
  { call, line, organisation, fallbackNumber }: CallContext,
): string {
  const getUrl = (path: string): string => getCallUrl(settings, call, path);

  if (
    call.ring &&
    (call.phase === 'queued' || (call.phase === 'connected' && call.ring.answered_by))
  ) {
    return renderElement(
      'Enqueue',
      { waitUrl: getUrl('wait/0'), action: getUrl(`queue-exit/${call.ring.id}`) },
      call.id,
    );
  }
  if (call.phase === 'forwarding' && fallbackNumber) {
    return renderElement(
      'Dial',
      { callerId: line.number, timeout: FALLBACK_TIMEOUT_S, action: getUrl('fallback-ended') },
      renderNumber(fallbackNumber, getUrl('fallback-answered')),
    );
  }
  if (call.phase === 'recording') {
    const greeting =
      line.voicemail_greeting ??
      `You’ve reached ${organisation.name}. We can’t take your call right now. Please leave a message after the tone.`;
    return [
      renderElement('Say', {}, escapeXml(greeting)),
      renderElement('Record', {
        maxLength: VOICEMAIL_MAX_LENGTH_S,
        action: getUrl('recording-ended'),
        recordingStatusCallback: getUrl('recording'),
      }),
      HANGUP_XML,
    ].join('');
  }
  return HANGUP_XML;
}

/** One short segment of the ringback cycle per request, so that the caller leaves the queue promptly. */
export function renderWaitVerbs(settings: Settings, call: Call, segmentIndex: number): string {
  const segment =
    segmentIndex === 0
      ? renderElement('Play', {}, escapeXml(`${settings.publicUrl}/voice/ringback.wav`))
      : renderElement('Pause', { length: RINGBACK_SEGMENT_S });
  const nextUrl = getCallUrl(
    settings,
    call,
    `wait/${(segmentIndex + 1) % SEGMENTS_PER_RINGBACK_CYCLE}`,
  );
  return segment + renderElement('Redirect', {}, escapeXml(nextUrl));
}

export function renderAnswerVerbs(call: Call): string {
  return renderElement('Dial', { timeout: QUEUE_TIMEOUT_S }, renderElement('Queue', {}, call.id));
}

export function renderOutgoingVerbs(
  settings: Settings,
  call: Call,
  callerId: string,
  number: string,
): string {
  return renderElement(
    'Dial',
    {
      callerId,
      answerOnBridge: true,
      timeout: OUTGOING_TIMEOUT_S,
      action: getCallUrl(settings, call, 'dial-ended'),
    },
    renderNumber(number, getCallUrl(settings, call, 'dial-answered')),
  );
}

export function getCallUrl({ publicUrl }: Settings, call: Call, path: string): string {
  return `${publicUrl}/voice/calls/${call.org_id}/${call.id}/${path}`;
}

function renderNumber(number: string, statusCallback: string): string {
  return renderElement(
    'Number',
    { statusCallback, statusCallbackEvent: 'answered' },
    escapeXml(number),
  );
}

/** `content` is XML, so text must already be escaped. */
function renderElement(
  name: string,
  attributes: Record<string, string | number | boolean>,
  content = '',
): string {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${escapeXml(String(value))}"`,
  );
  return `<${name}${pairs.join('')}>${content}</${name}>`;
}

/** XML 1.0 has no escape for control characters. */
function escapeXml(text: string): string {
  return escapeHtml(text.replace(/\p{Cc}/gu, ' '));
}
