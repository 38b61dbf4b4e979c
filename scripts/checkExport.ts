import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const MAX_EXPORT_BYTES = 7_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'bench'];

const platformFilesSchema = z.object({
  bundle: z.string().endsWith('.hbc'),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.unknown()) });
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportFile<T>(path: string, schema: z.ZodType<T>): T {
  return schema.parse(JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8')));
}

/** Exports the production entry as Hermes bytecode, and returns the paths of its files. */
function exportApp(platform: string, options: string[] = []) {
  execFileSync('npx', [
    'expo',
    'export',
    '--platform',
    platform,
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...options,
  ]);
  return platformFilesSchema.parse(
    readExportFile('metadata.json', metadataSchema).fileMetadata[platform],
  );
}

for (const platform of ['ios', 'android']) {
  void it(`has no development module in the ${platform} bundle`, () => {
    const { bundle } = exportApp(platform, ['--source-maps']);
    const { sources } = readExportFile(`${bundle}.map`, sourceMapSchema);
    const directories = new Set(sources.map((source) => source.split('/')[1]));

    assert.ok(directories.has('src'), `Unexpected form of source paths: ${sources.at(-1)}`);
    assert.deepEqual(
      DEVELOPMENT_DIRECTORIES.filter((name) => directories.has(name)),
      [],
    );
  });

  // Without source maps the bytecode keeps its debug information, so this is the larger export.
  void it(`keeps the ${platform} export within ${MAX_EXPORT_BYTES} bytes`, (context) => {
    const { bundle, assets } = exportApp(platform);
    const sizeBytes = [bundle, ...assets.map(({ path }) => path)]
      .map((path) => statSync(join(OUTPUT_DIRECTORY, path)).size)
      .reduce((total, size) => total + size);

    context.diagnostic(`sizeBytes=${sizeBytes}`);
    assert.ok(sizeBytes <= MAX_EXPORT_BYTES, `sizeBytes=${sizeBytes}`);
  });
}
