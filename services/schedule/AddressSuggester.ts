import { MIN_ADDRESS_QUERY_LENGTH, suggestAddresses } from '@/domain/requests/maps';
import type { AddressMatch, Coordinates } from '@/domain/visits/locations';
import { getErrorCode, type ApiClient } from '@/services/api/apiClient';
import { ObservableValue } from '@/services/common/ObservableValue';

/** Pelias asks for at most two autocomplete requests a second. */
export const THROTTLE_INTERVAL_MS = 500;

export interface AddressSuggestions {
  status: 'idle' | 'ready' | 'failed' | 'not_configured';
  matches: AddressMatch[];
}

interface AddressQuery {
  text: string;
  focus: Coordinates | null;
}

const IDLE: AddressSuggestions = { status: 'idle', matches: [] };

/** Throttles autocomplete requests, and discards responses that arrive out of order. */
export class AddressSuggester {
  readonly suggestions = new ObservableValue(IDLE);
  private waitingQuery: AddressQuery | null = null;
  private timer: ReturnType<typeof setTimeout> | null = null;
  private sentSequence = 0;
  private shownSequence = 0;

  constructor(private readonly api: ApiClient) {}

  setQuery(query: AddressQuery): void {
    if (query.text.trim().length < MIN_ADDRESS_QUERY_LENGTH) {
      this.clearSuggestions();
      return;
    }
    this.waitingQuery = query;
    this.timer ??= setTimeout(() => void this.sendWaitingQuery(), THROTTLE_INTERVAL_MS);
  }

  /** Also drops the waiting query and every response that is still to come. */
  clearSuggestions(): void {
    if (this.timer) clearTimeout(this.timer);
    this.timer = null;
    this.shownSequence = this.sentSequence;
    this.suggestions.set(IDLE);
  }

  private async sendWaitingQuery(): Promise<void> {
    this.timer = null;
    if (!this.waitingQuery) return;
    this.sentSequence += 1;
    const sequence = this.sentSequence;
    const suggestions = await this.fetchSuggestions(this.waitingQuery);
    if (sequence <= this.shownSequence) return;
    this.shownSequence = sequence;
    this.suggestions.set(suggestions);
  }

  private async fetchSuggestions(query: AddressQuery): Promise<AddressSuggestions> {
    try {
      return { status: 'ready', matches: await this.api.send(suggestAddresses, query) };
    } catch (error) {
      const isConfigured = getErrorCode(error) !== 'geocoding_not_configured';
      return { status: isConfigured ? 'failed' : 'not_configured', matches: [] };
    }
  }
}
