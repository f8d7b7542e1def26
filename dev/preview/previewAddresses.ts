import { PORT_OFFSETS, getDevAddresses, type DevAddresses } from '@/dev/addresses';

/** The port base comes from the page's own port, so one exported build works on any ports. */
export const previewAddresses: DevAddresses = getDevAddresses(
  process.env.EXPO_PUBLIC_DEV_HOST ?? '127.0.0.1',
  Number(window.location.port) - PORT_OFFSETS.preview,
);
