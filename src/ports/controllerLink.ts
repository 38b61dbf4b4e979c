import type { DiscoveredController } from '../domain/controller/controller';
import type { Unsubscribe } from '../domain/emitter';
import type { CommandFrame } from '../protocol/commands';
import type { ResponseFrame } from '../protocol/responses';

export const SCAN_TIMEOUT_MS = 10_000;
export const CONNECT_TIMEOUT_MS = 8_000;
export const WRITE_TIMEOUT_MS = 3_000;

/** The Bluetooth link to one controller at a time. Every rejection is an `AppError`. */
export interface ControllerLink {
  /**
   * Reports each advertisement. Resolves after `SCAN_TIMEOUT_MS`, when `signal` aborts, or when
   * another scan starts.
   */
  scan(onDiscover: (controller: DiscoveredController) => void, signal: AbortSignal): Promise<void>;
  /**
   * Closes any open link, then connects and subscribes. Rejects with `unreachable` within
   * `CONNECT_TIMEOUT_MS`, and with `cancelled` when `disconnect` or `connect` supersedes it.
   */
  connect(controllerId: string): Promise<{ mtu: number }>;
  /**
   * Resolves when the last fragment is written. Concurrent frames are written whole, in call
   * order. Rejects with `write_failed` when a fragment fails or hangs for `WRITE_TIMEOUT_MS`.
   */
  send(frame: CommandFrame): Promise<void>;
  onNotify(listener: (frame: ResponseFrame) => void): Unsubscribe;
  /** Reports the loss of an open link, with its cause. `disconnect` does not trigger it. */
  onLinkLoss(listener: (error: Error) => void): Unsubscribe;
  /** Closes the link or cancels the pending attempt. No frame is notified after the call. */
  disconnect(): Promise<void>;
  /** Resolves with the open link's signal strength in dBm. */
  readRssi(): Promise<number>;
  /** Requests a short connection interval. Only Android honours the request. */
  setHighPriority(isHighPriority: boolean): Promise<void>;
}
