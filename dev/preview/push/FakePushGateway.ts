import type { PushTokens } from '@/domain/requests/push';
import { Emitter } from '@/services/common/Emitter';
import type { PushGateway } from '@/services/push/pushDevices';

/** Records registrations and fires push events. It behaves as Android's gateway does. */
export class FakePushGateway implements PushGateway {
  readonly registrations: PushTokens[] = [];
  private readonly tokenChanges = new Emitter<void>();
  readonly onTokenChange = this.tokenChanges.subscribe;
  private handler: ((data: unknown) => Promise<void>) | null = null;

  constructor(private token: string) {}

  async register(): Promise<PushTokens> {
    const tokens: PushTokens = { platform: 'android', token: this.token };
    this.registrations.push(tokens);
    return tokens;
  }

  onReceive(handler: (data: unknown) => Promise<void>): void {
    this.handler = handler;
  }

  /** Settles when Android's background task would. */
  async deliverPush(data: unknown): Promise<void> {
    await this.handler?.(data);
  }

  rotateToken(token: string): void {
    this.token = token;
    this.tokenChanges.emit();
  }
}
