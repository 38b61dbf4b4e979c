export interface LinkProfile {
  mtu: number;
  intervalMs: number;
  /** In each direction. */
  packetsPerEvent: number;
}

export const LINK_PROFILES = {
  slow: { mtu: 23, intervalMs: 30, packetsPerEvent: 4 },
  typical: { mtu: 185, intervalMs: 30, packetsPerEvent: 4 },
  fast: { mtu: 247, intervalMs: 15, packetsPerEvent: 5 },
} satisfies Record<string, LinkProfile>;
