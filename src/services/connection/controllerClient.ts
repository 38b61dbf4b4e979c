import { createEmitter } from '../../domain/emitter';
import type { AppError } from '../../domain/errors/appError';
import type { ControllerLink } from '../../ports/controllerLink';
import { parseErrorAck } from '../../protocol/acks';
import { getNextSeq, type Command } from '../../protocol/commands';
import type { Ack } from '../../protocol/responses';
import { startTransmission } from './transmission';

const DEFAULT_MAX_ATTEMPT_COUNT = 2;

interface RequestOptions {
  /** The request replaces an unsent one with the same key at the tail of the queue, as in a drag. */
  coalesceKey?: string;
  /** Pipelined requests can be in flight together. The caller limits how many. */
  isPipelined?: boolean;
  maxAttemptCount?: number;
}

interface QueuedRequest extends RequestOptions {
  createCommand: () => Command;
  /** A replaced request settles with the one that replaced it, so there can be several callers. */
  callers: { resolve: (ack: Ack) => void; reject: (error: Error) => void }[];
}

interface SentRequest extends QueuedRequest {
  command: Command;
  stopTransmission: () => void;
}

export type ControllerClient = ReturnType<typeof createControllerClient>;

/** Numbers commands, sends them one at a time and matches each to its ack. */
export function createControllerClient(link: ControllerLink) {
  const queue: QueuedRequest[] = [];
  const sentRequests = new Map<number, SentRequest>();
  const okAcks = createEmitter<{ command: Command; ack: Ack }>();
  const failures = createEmitter<AppError>();
  let seq = 0;

  function canSend({ isPipelined }: QueuedRequest): boolean {
    return [...sentRequests.values()].every((sent) => sent.isPipelined && isPipelined);
  }

  function sendQueuedRequests(): void {
    for (let request = queue[0]; request && canSend(request); request = queue[0]) {
      queue.shift();
      seq = getNextSeq(seq);
      const command = request.createCommand();
      const { maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT } = request;
      const options = { maxAttemptCount, onTimeout: handleTimeout };
      const stopTransmission = startTransmission(link, { ...command, seq }, options);
      sentRequests.set(seq, { ...request, command, stopTransmission });
    }
  }

  function rejectPendingRequests(error: Error): void {
    const requests = [...sentRequests.values(), ...queue.splice(0)];
    sentRequests.forEach(({ stopTransmission }) => stopTransmission());
    sentRequests.clear();
    requests.flatMap(({ callers }) => callers).forEach(({ reject }) => reject(error));
  }

  function handleTimeout(error: AppError): void {
    rejectPendingRequests(error);
    failures.emit(error);
  }

  function handleAck(ack: Ack): void {
    const request = sentRequests.get(ack.seq);
    if (!request) return;
    sentRequests.delete(ack.seq);
    request.stopTransmission();
    if (ack.status === 'ok') {
      okAcks.emit({ command: request.command, ack });
      request.callers.forEach(({ resolve }) => resolve(ack));
    } else {
      const error = parseErrorAck(request.command.op, ack);
      failures.emit(error);
      request.callers.forEach(({ reject }) => reject(error));
    }
    sendQueuedRequests();
  }

  link.onNotify((frame) => {
    if (frame.op === 'ack') handleAck(frame);
  });

  return {
    /**
     * Resolves with the ok ack. Pass a function when the command depends on state that an earlier
     * command can change: it is called when the request reaches the head of the queue.
     */
    sendCommand(command: Command | (() => Command), options: RequestOptions = {}): Promise<Ack> {
      const createCommand = typeof command === 'function' ? command : () => command;
      const { coalesceKey } = options;
      const replacesTail = coalesceKey !== undefined && queue.at(-1)?.coalesceKey === coalesceKey;
      const replacedRequest = replacesTail ? queue.pop() : undefined;
      return new Promise((resolve, reject) => {
        const callers = [...(replacedRequest?.callers ?? []), { resolve, reject }];
        queue.push({ ...options, createCommand, callers });
        sendQueuedRequests();
      });
    },
    rejectPendingRequests,
    isAwaitingAck: () => sentRequests.size > 0,
    /** Listeners run in frame order, before the caller resumes and the next command is built. */
    onOkAck: okAcks.subscribe,
    /** Reports each `err` ack and each final timeout. */
    onFailure: failures.subscribe,
  };
}
