export const INBOUND_TEXT_PATH = '/webhooks/sms';
export const TEXT_STATUS_PATH = '/webhooks/sms/status';
