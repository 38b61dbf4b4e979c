import { AppError } from '../../domain/errors/appError';
import type { ControllerLink } from '../../ports/controllerLink';
import type { CommandFrame } from '../../protocol/commands';

export const ACK_TIMEOUT_MS = 3_000;

interface TransmissionOptions {
  maxAttemptCount: number;
  onTimeout: (error: AppError) => void;
}

/** Sends `frame`, and repeats it after each ack timeout, until the returned function is called. */
export function startTransmission(
  link: ControllerLink,
  frame: CommandFrame,
  { maxAttemptCount, onTimeout }: TransmissionOptions,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let attemptCount = 0;

  function awaitAck(timeoutMs: number, cause?: unknown): void {
    if (isStopped) return;
    timer = setTimeout(() => {
      if (attemptCount < maxAttemptCount) return sendFrame();
      const message = `No ack for op=${frame.op} seq=${frame.seq} within ${ACK_TIMEOUT_MS} ms, attemptCount=${attemptCount}`;
      onTimeout(new AppError('ack_timeout', message, { cause }));
    }, timeoutMs);
  }

  function sendFrame(): void {
    attemptCount++;
    const deadlineMs = performance.now() + ACK_TIMEOUT_MS;
    link.send(frame).then(
      () => awaitAck(ACK_TIMEOUT_MS),
      // A failed write counts as a lost frame, and the time that it hung counts as waiting.
      (cause: unknown) => awaitAck(Math.max(0, deadlineMs - performance.now()), cause),
    );
  }

  sendFrame();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
