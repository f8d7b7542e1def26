export type MediaDevices = Record<string, never>;
