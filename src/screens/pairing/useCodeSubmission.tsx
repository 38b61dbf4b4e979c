import { useState } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { isValidPairingCode } from '../../domain/controller/pairingCode';
import { getErrorMessage, hasErrorCode, toAppError } from '../../domain/errors/appError';
import { formatClockTime } from '../../domain/text';
import { useCountdown } from '../../hooks/useCountdown';
import { useTask } from '../../hooks/useTask';

interface Failure {
  message: string;
  /** On the `performance.now()` clock. Null unless the controller reported a lockout's length. */
  lockedUntilMs: number | null;
}

function createFailure(error: unknown): Failure {
  const { retryAfterSec } = toAppError(error).details;
  return {
    message: getErrorMessage(error),
    lockedUntilMs: retryAfterSec ? performance.now() + retryAfterSec * 1000 : null,
  };
}

/** The state of one code field, with the controller's answer to its last submission. */
export function useCodeSubmission() {
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<Failure | null>(null);
  const lockoutSec = useCountdown(failure?.lockedUntilMs ?? null);
  const { isRunning, runTask } = useTask((error) => {
    setFailure(createFailure(error));
    if (hasErrorCode(error, 'wrong_code', 'locked')) setCode('');
  });

  function submitCode(sendCode: (code: string) => Promise<unknown>) {
    setFailure(null);
    runTask(() => sendCode(code));
  }

  return {
    field: {
      code,
      error: failure?.lockedUntilMs === null ? failure.message : null,
      onChange: setCode,
    },
    canSubmit: isValidPairingCode(code) && lockoutSec === 0,
    isSubmitting: isRunning,
    submitCode,
    lockoutBanner: failure && lockoutSec > 0 && (
      <Banner
        tone="error"
        icon="lock-closed"
        title={failure.message}
        message={`Try again in ${formatClockTime(lockoutSec)}`}
      />
    ),
  };
}
