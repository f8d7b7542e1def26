import type { NativeCallUi } from '@/services/calls/callDevices';
import { isCallInProgress, type HoldReason } from '@/services/calls/callState';
import type { CallMachine } from './CallMachine';

const MAX_ENDED_ID_COUNT = 200;

/** The calls on this phone, and the rule between them: at most one is off hold. */
export class CallRegistry {
  private readonly machines = new Map<string, CallMachine>();
  private endedIds: string[] = [];

  constructor(private readonly ui: NativeCallUi) {}

  get(callId: string): CallMachine | undefined {
    return this.machines.get(callId);
  }

  listAll(): CallMachine[] {
    return [...this.machines.values()];
  }

  listInProgress(): CallMachine[] {
    return this.listAll().filter((machine) => isCallInProgress(machine.call));
  }

  add(machine: CallMachine): void {
    this.machines.set(machine.call.id, machine);
  }

  hasEnded(callId: string): boolean {
    return this.endedIds.includes(callId);
  }

  /** Remembers `callId`, so that a late push cannot ring, and resumes the call that it held. */
  markEnded(callId: string): void {
    this.machines.delete(callId);
    this.endedIds = [...this.endedIds, callId].slice(-MAX_ENDED_ID_COUNT);
    const [remaining, ...others] = this.listInProgress();
    if (remaining?.call.holdReason === 'other_call' && others.length === 0) {
      this.setHoldReason(remaining, null);
    }
  }

  /** Applies a hold that did not come from the native call UI. */
  setHoldReason(machine: CallMachine, holdReason: HoldReason | null): void {
    if (!isCallInProgress(machine.call)) return;
    if (holdReason === null) this.holdOtherCalls(machine);
    const isHeld = holdReason !== null;
    const wasHeld = machine.call.holdReason !== null;
    machine.setHoldReason(holdReason);
    if (isHeld !== wasHeld) this.ui.setHeld(machine.call.id, isHeld);
  }

  /** Applies a hold from the native call UI, which also echoes the holds that the app requests. */
  applyNativeHold(machine: CallMachine, isHeld: boolean): void {
    if (!isCallInProgress(machine.call)) return;
    if (!isHeld) this.holdOtherCalls(machine);
    machine.setHoldReason(isHeld ? (machine.call.holdReason ?? 'system') : null);
  }

  holdOtherCalls(foreground: CallMachine): void {
    for (const machine of this.listInProgress()) {
      if (machine === foreground) continue;
      const { direction, connectedAtMs, holdReason } = machine.call;
      // A customer who picked up a held outgoing call would hear only silence.
      if (direction === 'out' && connectedAtMs === null) machine.hangUp();
      else if (holdReason !== 'member') this.setHoldReason(machine, 'other_call');
    }
  }
}
