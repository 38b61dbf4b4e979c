/** A fault applies to the next `count` frames of its op, or to all of them without `count`. */
export type Fault = { count?: number } & (
  | { kind: 'delay'; delayMs: number }
  | { kind: 'dropFrame' }
  | { kind: 'dropAck' }
  | { kind: 'error'; code: string }
);

export function consumeFault(faultsByOp: Map<string, Fault>, op: string): Fault | undefined {
  const fault = faultsByOp.get(op);
  if (fault?.count === undefined) return fault;
  if (fault.count > 1) faultsByOp.set(op, { ...fault, count: fault.count - 1 });
  else faultsByOp.delete(op);
  return fault;
}
