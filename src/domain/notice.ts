/** A short message to the owner, shown as a toast and announced to screen readers. */
export interface Notice {
  kind: 'success' | 'info' | 'warning' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}
