import NetInfo from '@react-native-community/netinfo';
import { AppError, hasErrorCode } from '../domain/errors/appError';

const REQUEST_TIMEOUT_MS = 15_000;

interface RequestControls {
  signal: AbortSignal;
  /** Aborts `signal`, and makes the request reject with `error`. */
  abortRequest: (error: AppError) => void;
  restartTimeout: () => void;
}

/** NetInfo only explains a failure, so a stale offline state cannot block a working network. */
async function classifyFailure(url: string, cause: unknown): Promise<AppError> {
  const error =
    cause instanceof AppError
      ? cause
      : new AppError('server_failed', `GET url=${url} failed: ${String(cause)}`, { cause });
  if (!hasErrorCode(error, 'server_failed', 'request_timeout')) return error;
  const { isConnected } = await NetInfo.refresh();
  return isConnected === false
    ? new AppError('no_internet', `GET url=${url} failed without a network`, { cause })
    : error;
}

/** Runs `sendRequest` with a timeout, and maps every failure to an `AppError`. */
export async function runRequest<T>(
  url: string,
  callerSignal: AbortSignal,
  sendRequest: (controls: RequestControls) => Promise<T>,
): Promise<T> {
  const abortController = new AbortController();
  let abortError: AppError | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function abortRequest(error: AppError): void {
    abortError ??= error;
    abortController.abort();
  }

  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      const message = `GET url=${url} timed out after ${REQUEST_TIMEOUT_MS} ms`;
      abortRequest(new AppError('request_timeout', message));
    }, REQUEST_TIMEOUT_MS);
  }

  const cancelRequest = () => abortRequest(new AppError('cancelled', `GET url=${url} cancelled`));
  callerSignal.addEventListener('abort', cancelRequest);
  if (callerSignal.aborted) cancelRequest();
  restartTimeout();
  try {
    const { signal } = abortController;
    const result = await sendRequest({ signal, abortRequest, restartTimeout });
    // The native request can complete before the abort reaches it.
    if (abortError) throw abortError;
    return result;
  } catch (cause) {
    // Stops a response body that is still arriving.
    abortController.abort();
    throw await classifyFailure(url, abortError ?? cause);
  } finally {
    clearTimeout(timer);
    callerSignal.removeEventListener('abort', cancelRequest);
  }
}
