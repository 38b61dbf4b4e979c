import type { Ports } from '../ports/ports';
import type { Stores } from '../stores/createStores';

/** What every service is built from. */
export interface ServiceContext {
  ports: Ports;
  stores: Stores;
  /** Resolves when every stored value is in its store. It never rejects. */
  storesLoaded: Promise<void>;
  /** Shows the owner a failure that no caller awaits. */
  reportError: (error: unknown) => void;
}
