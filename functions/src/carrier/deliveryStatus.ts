export interface DeliveryResult {
  status: 'sent' | 'delivered' | 'failed';
  /** Selects the user's text, `errors.<code>` in i18n/. */
  error_code: string | null;
}

const FAILED_STATUSES = ['undelivered', 'failed', 'canceled'];

const CARRIER_CODES_BY_ERROR_CODE = {
  opted_out: [21610],
  text_invalid_number: [21211, 30005],
  text_landline: [21614, 30006],
  text_too_large: [21617, 11751, 30019],
  text_blocked: [30004],
  text_filtered: [30007],
  text_unreachable: [30003],
  text_line_unusable: [20003, 21408, 21606, 30002],
  text_line_unregistered: [30032, 30034],
};

export function createFailure(errorCode: string): DeliveryResult {
  return { status: 'failed', error_code: errorCode };
}

/** A text counts as `sent` from the moment that the carrier has accepted it. */
export function parseCarrierStatus(carrierStatus: string, carrierCode: unknown): DeliveryResult {
  if (!FAILED_STATUSES.includes(carrierStatus)) {
    return { status: carrierStatus === 'delivered' ? 'delivered' : 'sent', error_code: null };
  }
  const entry = Object.entries(CARRIER_CODES_BY_ERROR_CODE).find(([, carrierCodes]) =>
    carrierCodes.includes(Number(carrierCode)),
  );
  return createFailure(entry?.[0] ?? 'text_undelivered');
}
