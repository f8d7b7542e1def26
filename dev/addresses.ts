export const DEV_PROJECT_ID = 'demo-porchline';

export const PORT_OFFSETS = {
  preview: 81,
  standIns: 1,
  smtp: 2,
  auth: 3,
  firestore: 4,
  firestoreWebSocket: 5,
  functions: 6,
  hub: 7,
  logging: 8,
  eventarc: 9,
  tasks: 10,
};

export interface DevAddresses {
  host: string;
  portBase: number;
  ports: typeof PORT_OFFSETS;
  previewUrl: string;
  /** The one HTTP server on which every stand-in has a path. */
  standInsUrl: string;
  /** The `http` Function. */
  serverUrl: string;
}

/** Every development server listens on `host`, at a fixed offset from `portBase`. */
export function getDevAddresses(host: string, portBase: number): DevAddresses {
  const portEntries = Object.entries(PORT_OFFSETS).map(([name, offset]) => [
    name,
    portBase + offset,
  ]);
  const ports = Object.fromEntries(portEntries) as typeof PORT_OFFSETS;
  return {
    host,
    portBase,
    ports,
    previewUrl: `http://localhost:${ports.preview}`,
    standInsUrl: `http://${host}:${ports.standIns}`,
    serverUrl: `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/us-central1/http`,
  };
}

/** For Node processes. */
export function readDevAddresses(): DevAddresses {
  return getDevAddresses(
    process.env.PORCHLINE_HOST ?? '127.0.0.1',
    Number(process.env.PORCHLINE_PORT_BASE ?? 8000),
  );
}
