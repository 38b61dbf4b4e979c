import { useState } from 'react';
import type { CodeChangeOutcome } from '../../domain/controller/pairingCode';
import { useServices } from '../../hooks/useServices';

const OUTCOME_MESSAGES = {
  set: {
    confirmed: 'Pairing code saved',
    unconfirmed: 'The new code may now apply. Keep a note of it.',
  },
  change: {
    confirmed: 'Pairing code changed',
    unconfirmed: 'Either the old or the new code may now apply. Keep a note of both.',
  },
  delete: {
    confirmed: 'Pairing code deleted',
    unconfirmed: 'The code may still apply. Keep a note of it.',
  },
} satisfies Record<string, Record<CodeChangeOutcome, string>>;

/** The three changes. Each rejects when the controller refuses it, and otherwise calls `onFinish`. */
export function useCodeChanges(onFinish: () => void) {
  const { pairing, notifier } = useServices();
  const [unconfirmedMessage, setUnconfirmedMessage] = useState<string | null>(null);

  function showOutcome(change: keyof typeof OUTCOME_MESSAGES, outcome: CodeChangeOutcome) {
    const message = OUTCOME_MESSAGES[change][outcome];
    const isConfirmed = outcome === 'confirmed';
    setUnconfirmedMessage(isConfirmed ? null : message);
    // The toast also reaches an owner who left the screen while the change was pending.
    notifier.showNotice({ kind: isConfirmed ? 'success' : 'warning', message });
    onFinish();
  }

  return {
    /** Stays through disconnection and reconnection, until a later change is confirmed. */
    unconfirmedMessage,
    setCode: async (code: string) => showOutcome('set', await pairing.setCode(code)),
    changeCode: async (code: string, currentCode: string) =>
      showOutcome('change', await pairing.setCode(code, currentCode)),
    deleteCode: async (currentCode: string) =>
      showOutcome('delete', await pairing.deleteCode(currentCode)),
  };
}
