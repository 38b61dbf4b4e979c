import { XML } from 'expo/config-plugins';
import { basename, dirname } from 'node:path';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/tokens';
import {
  ANDROID_DIRECTORY,
  captureAll,
  findSources,
  KOTLIN_SOURCE,
  readSource,
  SWIFT_SOURCE,
} from './nativeSources';

const XML_PATHS = findSources([ANDROID_DIRECTORY], '.xml');
const XML_SOURCE = XML_PATHS.map(readSource).join('\n');

/** Each resource as `type/name`. */
function listResources() {
  const valueMatches = [...XML_SOURCE.matchAll(/<(color|string|style) name="(\w+)"/g)];
  return [
    ...XML_PATHS.map((path) => `${basename(dirname(path))}/${basename(path, '.xml')}`),
    ...captureAll(XML_SOURCE, /@\+(id\/\w+)/),
    ...valueMatches.map(([, type, name]) => `${type}/${name}`),
  ];
}

function readAndroidColors(directory) {
  const source = readSource(`${ANDROID_DIRECTORY}/res/${directory}/colors.xml`);
  const entries = [...source.matchAll(/"widget_(\w+)">(#\w+)</g)].map(([, name, color]) => [
    name.replace(/_(\w)/g, (_, letter) => letter.toUpperCase()),
    color,
  ]);
  return Object.fromEntries(entries);
}

function readSwiftColors(theme) {
  const pattern = new RegExp(`let (\\w+) = Color\\(.*${theme}: "(#\\w+)"`, 'g');
  return Object.fromEntries([...SWIFT_SOURCE.matchAll(pattern)].map((match) => match.slice(1)));
}

it.each(XML_PATHS)('parses %s', async (path) => {
  expect(Object.keys(await XML.parseXMLAsync(readSource(path)))).toHaveLength(1);
});

it('defines every Android resource that Kotlin and XML refer to', () => {
  const resources = listResources();
  const references = [
    ...captureAll(KOTLIN_SOURCE, /\bR\.(\w+\.\w+)/).map((name) => name.replace('.', '/')),
    ...captureAll(XML_SOURCE, /@(\w+\/\w+)/),
  ];

  expect(references.filter((reference) => !resources.includes(reference))).toEqual([]);
});

it('has a public Kotlin class for every component of the manifest', () => {
  const classNames = captureAll(XML_SOURCE, /android:name="\.(\w+)"/);

  expect(captureAll(KOTLIN_SOURCE, /\nclass (\w+)/)).toEqual(expect.arrayContaining(classNames));
});

it.each([
  ['light', 'values', LIGHT_COLORS],
  ['dark', 'values-night', DARK_COLORS],
])('draws the widgets of both platforms with the %s tokens', (theme, directory, tokens) => {
  const androidColors = { ...readAndroidColors('values'), ...readAndroidColors(directory) };

  expect(androidColors).toHaveProperty('card');
  expect(tokens).toMatchObject(androidColors);
  expect(readSwiftColors(theme)).toEqual(androidColors);
});
