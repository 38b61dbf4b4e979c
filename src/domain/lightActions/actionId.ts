import { CONTROL_ACTION_KINDS, type LightAction } from './lightAction';

/** The system stores these ids in the owner's shortcuts, so their format must not change. */
export function formatActionId(action: LightAction): string {
  if (action.kind === 'namedFavorite') return `${action.kind}:${action.id}`;
  return 'index' in action ? `${action.kind}:${action.index + 1}` : action.kind;
}

export function parseActionId(actionId: string): LightAction | null {
  const controlKind = CONTROL_ACTION_KINDS.find((kind) => kind === actionId);
  if (controlKind) return { kind: controlKind };
  const [, kind, argument = ''] = /^(\w+):(.+)$/s.exec(actionId) ?? [];
  if (kind === 'namedFavorite') return { kind, id: argument };
  if ((kind === 'favorite' || kind === 'slot') && /^[1-9]\d*$/.test(argument)) {
    return { kind, index: Number(argument) - 1 };
  }
  return null;
}
