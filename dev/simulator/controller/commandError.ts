export type AckFields = Record<string, unknown>;

/** A command handler throws this to reply with an `err` ack. */
export class CommandError extends Error {
  readonly code: string;
  readonly fields: AckFields;

  constructor(code: string, fields: AckFields = {}) {
    super(`Command rejected with code=${code}`);
    this.name = 'CommandError';
    this.code = code;
    this.fields = fields;
  }
}
