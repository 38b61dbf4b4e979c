export interface Battery {
  /** Resolves with the phone's charge from 0 to 100, or null when it is unknown. */
  getLevelPercent(): Promise<number | null>;
}
