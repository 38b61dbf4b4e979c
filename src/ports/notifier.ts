import type { Notice } from '../domain/notice';

export interface Notifier {
  showNotice(notice: Notice): void;
}
