import { parseActionId } from '../../src/domain/lightActions/actionId';
import {
  ACTION_TIMEOUT_MS,
  CONTROL_ACTION_KINDS,
  LIGHT_ACTION_SOURCES,
} from '../../src/domain/lightActions/lightAction';
import { startServices } from '../support/services';
import {
  captureAll,
  getDeclarationBody,
  KOTLIN_SOURCE,
  readSource,
  SWIFT_SOURCE,
} from './nativeSources';

const ADAPTER_SOURCE = readSource('src/adapters/lightActionHost.ts');
const SYSTEM_TIMEOUT_MS = 30_000;

function getAdapterConstant(name) {
  return captureAll(ADAPTER_SOURCE, `const ${name} = '(.*?)'`);
}

function getAdapterMembers(declaration) {
  return captureAll(getDeclarationBody(ADAPTER_SOURCE, declaration), /\n {2}(\w+)/);
}

async function getPublishedSnapshot() {
  return (await startServices()).lightActionHost.snapshots[0];
}

describe.each([
  {
    language: 'Swift',
    source: SWIFT_SOURCE,
    getEnumValues: (name) =>
      captureAll(getDeclarationBody(SWIFT_SOURCE, `enum ${name}`), /(?:case|,) (\w+)/),
    getDecodedKeys: (name) =>
      captureAll(getDeclarationBody(SWIFT_SOURCE, `struct ${name}`), /let (\w+):/),
    requestKeyPattern: /\n +"(\w+)": /,
    // iOS declares its shortcuts in ProwlightShortcuts.swift.
    unusedSnapshotKeys: ['shortcuts'],
  },
  {
    language: 'Kotlin',
    source: KOTLIN_SOURCE,
    getEnumValues: (name) =>
      captureAll(getDeclarationBody(KOTLIN_SOURCE, `enum class ${name}`), /"(\w+)"/),
    getDecodedKeys: (name) =>
      captureAll(getDeclarationBody(KOTLIN_SOURCE, `class ${name}`), /json\.\w+\("(\w+)"\)/),
    requestKeyPattern: /"(\w+)" to /,
    unusedSnapshotKeys: [],
  },
])(
  '$language',
  ({ source, getEnumValues, getDecodedKeys, requestKeyPattern, unusedSnapshotKeys }) => {
    it('names the module as the adapter does', () => {
      expect(captureAll(source, /\bName\("(\w+)"\)/)).toEqual(getAdapterConstant('MODULE_NAME'));
    });

    it('defines the functions that the adapter calls, with the same parameters', () => {
      const signatures = [
        ...source.matchAll(/AsyncFunction\("(\w+)"\) \{ \(?([\w:, ]+String)/g),
      ].map(([, name, parameters]) => `${name}(${parameters.replaceAll('String', 'string')})`);

      expect(signatures).toEqual(captureAll(ADAPTER_SOURCE, /(\w+\([\w:, ]+\)): Promise<void>;/));
    });

    it('sends the request fields that the adapter parses', () => {
      expect(captureAll(source, requestKeyPattern)).toEqual([
        ...getAdapterMembers('interface NativeRequest'),
        ...getAdapterMembers('const requestSchema'),
      ]);
    });

    it('has the same control actions', () => {
      expect(getEnumValues('ControlAction')).toEqual(CONTROL_ACTION_KINDS);
    });

    it('has the same sources', () => {
      expect(getEnumValues('ActionSource')).toEqual(LIGHT_ACTION_SOURCES);
    });

    it('compares a result with a status that exists', () => {
      const [status] = captureAll(source, /status == "(\w+)"/);
      const domainSource = readSource('src/domain/lightActions/lightAction.ts');

      expect(getDeclarationBody(domainSource, 'interface LightActionResult')).toContain(
        `'${status}'`,
      );
    });

    it('decodes the keys of a published snapshot', async () => {
      const keys = Object.keys(await getPublishedSnapshot());

      expect(getDecodedKeys('WidgetSnapshot')).toEqual(
        keys.filter((key) => !unusedSnapshotKeys.includes(key)),
      );
    });

    it('decodes the keys of a published tile', async () => {
      const { slots } = await getPublishedSnapshot();

      expect(getDecodedKeys('WidgetTile')).toEqual(Object.keys(slots[0]));
    });

    it('waits longer than an action takes, and less than the system allows', () => {
      const [literal] = captureAll(source, /(?:responseTimeoutMs|RESPONSE_TIMEOUT_MS) = ([\d_]+)/);
      const timeoutMs = Number(literal.replaceAll('_', ''));

      expect(timeoutMs).toBeGreaterThan(ACTION_TIMEOUT_MS);
      expect(timeoutMs).toBeLessThan(SYSTEM_TIMEOUT_MS);
    });
  },
);

it('Swift emits the event that the adapter subscribes to', () => {
  expect(captureAll(SWIFT_SOURCE, /requestEventName = "(\w+)"/)).toEqual(
    getAdapterConstant('REQUEST_EVENT_NAME'),
  );
});

it('Swift builds numbered action ids that parse', () => {
  const kinds = captureAll(SWIFT_SOURCE, /"(\w+):\\\(number/);

  expect(kinds.map((kind) => parseActionId(`${kind}:3`))).toEqual(
    kinds.map((kind) => ({ kind, index: 2 })),
  );
});

it('Kotlin starts the headless task that the adapter registers', () => {
  expect(captureAll(KOTLIN_SOURCE, /HEADLESS_TASK_NAME = "(\w+)"/)).toEqual(
    getAdapterConstant('HEADLESS_TASK_NAME'),
  );
});

it('Kotlin decodes the keys of a published shortcut', async () => {
  const { shortcuts } = await getPublishedSnapshot();
  const body = getDeclarationBody(KOTLIN_SOURCE, 'class NamedShortcut');

  expect(captureAll(body, /"(\w+)"/)).toEqual(Object.keys(shortcuts[0]));
});
