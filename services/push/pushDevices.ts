export type PushDevices = Record<string, never>;
