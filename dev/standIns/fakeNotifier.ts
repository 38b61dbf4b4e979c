import type { Notice } from '../../src/domain/notice';
import type { Notifier } from '../../src/ports/notifier';

export function createFakeNotifier(): Notifier & { readonly notices: Notice[] } {
  const notices: Notice[] = [];
  return { notices, showNotice: (notice) => notices.push(notice) };
}
