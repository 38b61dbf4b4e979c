import { Banner } from '../../components/feedback/Banner';
import type { Tone } from '../../components/feedback/tones';
import type { BootStatus } from '../../domain/boot/bootStatus';
import { HelpLink } from '../shared/HelpLink';

export const BOOT_STATUSES: Record<BootStatus, { tone: Tone; title: string; message: string }> = {
  draft: {
    tone: 'info',
    title: 'Not written yet',
    message: 'Once written, it plays without your phone.',
  },
  writing: { tone: 'info', title: 'Writing…', message: 'Keep the controller powered.' },
  written: {
    tone: 'success',
    title: 'Written to the controller',
    message: 'It plays each time the lights power up.',
  },
  outdated: {
    tone: 'warning',
    title: 'Write again to update',
    message: 'The controller doesn’t have your latest changes.',
  },
  failed: {
    tone: 'error',
    title: 'Write failed',
    message: 'The controller didn’t confirm the new sequence.',
  },
};

export function BootStatusBanner({ status }: { status: BootStatus }) {
  return (
    <Banner {...BOOT_STATUSES[status]}>
      {status === 'failed' && <HelpLink articleId="boot-sequence" />}
    </Banner>
  );
}
