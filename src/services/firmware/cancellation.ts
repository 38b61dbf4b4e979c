import { AppError } from '../../domain/errors/appError';

export function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new AppError('cancelled', 'The firmware job was cancelled');
}
