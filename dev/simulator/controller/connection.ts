import type { Ack, ResponseFrame } from '../../../src/protocol/responses';
import type { Envelope } from './commandSchemas';
import type { Fault } from './faults';

const REPLAY_ACK_COUNT = 16;

/** The phone's end of a connection. */
export interface Phone {
  id: string;
  onNotify(frame: ResponseFrame): void;
  /** The controller lost power or restarted. */
  onLinkLoss(): void;
}

interface QueuedFrame {
  frame: Envelope;
  fault: Fault | undefined;
  dueAtMs: number;
}

/** Processes one phone's frames in order, so a delayed frame also delays those behind it. */
export class Connection {
  private queue: QueuedFrame[] = [];
  private recentAcks: Ack[] = [];
  private delayTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly phone: Phone,
    private readonly executeFrame: (frame: Envelope) => Ack,
  ) {}

  enqueueFrame(frame: Envelope, fault: Fault | undefined): void {
    if (fault?.kind === 'dropFrame') return;
    const delayMs = fault?.kind === 'delay' ? fault.delayMs : 0;
    this.queue.push({ frame, fault, dueAtMs: Date.now() + delayMs });
    this.processQueue();
  }

  clearQueue(): void {
    this.queue = [];
    clearTimeout(this.delayTimer);
  }

  private processQueue(): void {
    clearTimeout(this.delayTimer);
    for (let next = this.queue[0]; next; next = this.queue[0]) {
      if (next.dueAtMs > Date.now()) {
        this.delayTimer = setTimeout(() => this.processQueue(), next.dueAtMs - Date.now());
        return;
      }
      this.queue.shift();
      const { seq } = next.frame;
      const ack = this.recentAcks.find((recent) => recent.seq === seq) ?? this.createAck(next);
      if (next.fault?.kind !== 'dropAck') this.phone.onNotify(ack);
    }
  }

  private createAck({ frame, fault }: QueuedFrame): Ack {
    const ack: Ack =
      fault?.kind === 'error'
        ? { op: 'ack', seq: frame.seq, status: 'err', code: fault.code }
        : this.executeFrame(frame);
    this.recentAcks = [...this.recentAcks, ack].slice(-REPLAY_ACK_COUNT);
    return ack;
  }
}
