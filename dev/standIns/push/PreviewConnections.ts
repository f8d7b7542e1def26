import type { Response } from 'express';
import type { AlertPush } from '@/domain/push/alertPush';
import type { PushMessage } from '@/functions/src/push/pushMessage';

export type PreviewEvent = PushMessage | { type: 'tap'; payload: AlertPush };

/** Streams server-sent events to each preview, and holds them while that preview is closed. */
export class PreviewConnections {
  private readonly streamsByToken = new Map<string, Response>();
  private readonly heldEventsByToken = new Map<string, PreviewEvent[]>();

  connect(token: string, stream: Response): void {
    stream.set({ 'Content-Type': 'text/event-stream', 'Cache-Control': 'no-store' }).flushHeaders();
    this.streamsByToken.set(token, stream);
    stream.on('close', () => {
      if (this.streamsByToken.get(token) === stream) this.streamsByToken.delete(token);
    });
    for (const event of this.heldEventsByToken.get(token) ?? []) this.sendEvent(token, event);
    this.heldEventsByToken.delete(token);
  }

  sendEvent(token: string, event: PreviewEvent): void {
    const stream = this.streamsByToken.get(token);
    if (stream) stream.write(`data: ${JSON.stringify(event)}\n\n`);
    else this.heldEventsByToken.set(token, [...(this.heldEventsByToken.get(token) ?? []), event]);
  }
}
