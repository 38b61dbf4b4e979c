import type { AndroidManifest } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { z } from 'zod';
import { readAppManifest, readModuleManifest } from './manifests';
import { findProjectFiles, readProjectFile } from './project';

const COMPONENT_TAGS = ['activity', 'activity-alias', 'provider', 'receiver', 'service'];
const componentsSchema = z.array(z.object({ $: z.record(z.string(), z.string()) }));

/** The APIs through which Swift, Kotlin and JavaScript receive a URL or another app's intent. */
const URL_API_PATTERN =
  /onOpenURL|open url:|openURLContexts|onNewIntent|[iI]ntent\.data|getInitialURL|Linking\.addEventListener|\blinking=/;

/** A component counts as exported unless it says that it is not. */
function listExportedComponents({ manifest }: AndroidManifest) {
  return Object.entries(manifest.application?.[0] ?? {})
    .filter(([tag]) => COMPONENT_TAGS.includes(tag))
    .flatMap(([, components]) => componentsSchema.parse(components))
    .filter(({ $ }) => $['android:exported'] !== 'false')
    .map(({ $ }) => $['android:name']);
}

function filterByContent(paths: readonly string[], pattern: RegExp): string[] {
  return paths.filter((path) => pattern.test(readProjectFile(path)));
}

export function defineEntryPointChecks(): void {
  void it('the main activity is the only exported Android component', async () => {
    const manifests = [await readAppManifest(), await readModuleManifest()];
    assert.deepEqual(manifests.flatMap(listExportedComponents), ['.MainActivity']);
  });

  void it('neither the main activity nor the app delegate runs an action', () => {
    const androidSources = findProjectFiles('android/app/src/main', /\.kt$/);
    const appDelegate = readProjectFile('ios/Prowlight/AppDelegate.swift');
    assert.deepEqual(filterByContent(androidSources, /lightaction/i), []);
    assert.deepEqual(appDelegate.match(/LightAction[\w.]+/g), [
      'LightActionRunner.observeSnapshots',
    ]);
  });

  void it('no source file handles an incoming URL', () => {
    const sources = ['modules', 'plugins', 'src', 'targets'].flatMap((directory) =>
      findProjectFiles(directory, /\.(kt|swift|tsx?)$/),
    );
    assert.deepEqual(filterByContent(sources, URL_API_PATTERN), []);
  });
}
