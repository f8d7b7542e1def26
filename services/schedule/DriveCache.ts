import { MAX_LEG_COUNT, getDrives } from '@/domain/requests/maps';
import { getLegKey, type DrivesByLeg, type Leg } from '@/domain/visits/locations';
import { getErrorCode, type ApiClient } from '@/services/api/apiClient';
import { ObservableValue } from '@/services/common/ObservableValue';

export interface DriveCacheState {
  drives: DrivesByLeg;
  /** False once the server has reported that it has no routing server. */
  isConfigured: boolean;
}

/** Holds drives in memory only, as some routing providers forbid storing their results. */
export class DriveCache {
  readonly state = new ObservableValue<DriveCacheState>({ drives: {}, isConfigured: true });
  private readonly pendingKeys = new Set<string>();

  constructor(private readonly api: ApiClient) {}

  /** Requests the legs that are neither known nor pending. A failed leg stays unknown. */
  async loadLegs(legs: Leg[]): Promise<void> {
    const { drives, isConfigured } = this.state.get();
    if (!isConfigured) return;
    const missingEntries = [...new Map(legs.map((leg) => [getLegKey(leg), leg]))].filter(
      ([key]) => !(key in drives) && !this.pendingKeys.has(key),
    );
    for (const [key] of missingEntries) this.pendingKeys.add(key);
    const missingLegs = missingEntries.map(([, leg]) => leg);
    for (let offset = 0; offset < missingLegs.length; offset += MAX_LEG_COUNT) {
      await this.requestBatch(missingLegs.slice(offset, offset + MAX_LEG_COUNT));
    }
    for (const [key] of missingEntries) this.pendingKeys.delete(key);
  }

  private async requestBatch(legs: Leg[]): Promise<void> {
    try {
      const drives = await this.api.send(getDrives, { legs });
      this.state.set({ isConfigured: true, drives: { ...this.state.get().drives, ...drives } });
    } catch (error) {
      if (getErrorCode(error) === 'routing_not_configured') {
        this.state.set({ drives: {}, isConfigured: false });
      }
    }
  }
}
