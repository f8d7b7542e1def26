import { z } from 'zod';

/** The INVITE header that carries the single-use token of a call. */
export const CALL_TOKEN_HEADER = 'X-Call-Token';

const iceServerSchema = z.object({
  urls: z.union([z.string(), z.array(z.string())]),
  username: z.string().optional(),
  credential: z.string().optional(),
});

/** The operator's account at the carrier's SIP-over-WebSocket endpoint. */
export const sipAccountSchema = z.object({
  websocket_url: z.url({ protocol: /^wss?$/ }),
  domain: z.string().min(1),
  username: z.string().min(1),
  password: z.string().min(1),
  ice_servers: z.array(iceServerSchema).default([]),
});

export type SipAccount = z.infer<typeof sipAccountSchema>;
