/** A text in either direction, as the Messages API returns it. */
export interface CarrierRecord {
  sid: string;
  from: string;
  to: string;
  body: string;
  status: string;
  error_code: number | null;
  date_created: string;
  media_urls: string[];
  status_callback: string | null;
}

/** Each way in which a send can be made to fail, with its label on the customer's phone page. */
export const SEND_FAULTS = {
  undelivered: 'The phone is off (undelivered)',
  landline: 'The number is a landline (refused)',
  opted_out: 'The carrier has an opt-out (refused)',
  rate_limited: 'The carrier is busy (HTTP 429)',
  response_lost: 'Sent, but the response is lost',
  server_error: 'Not sent, with HTTP 500',
};

export type SendFault = keyof typeof SEND_FAULTS;
