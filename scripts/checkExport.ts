import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, it } from 'node:test';
import { z } from 'zod';

const OUTPUT_DIRECTORY = 'dist';
const MAX_EXPORT_BYTES = 7_000_000;

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformFilesSchema, android: platformFilesSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readExportFile<T>(path: string, schema: z.ZodType<T>): T {
  return schema.parse(JSON.parse(readFileSync(join(OUTPUT_DIRECTORY, path), 'utf8')));
}

void describe('production export', () => {
  before(() => {
    const options = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
    execFileSync('npx', ['expo', 'export', ...options, '--output-dir', OUTPUT_DIRECTORY]);
  });

  for (const platform of ['ios', 'android'] as const) {
    const getFiles = () => readExportFile('metadata.json', metadataSchema).fileMetadata[platform];

    void it(`compiles the ${platform} bundle to Hermes bytecode`, () => {
      assert.match(getFiles().bundle, /\.hbc$/);
    });

    void it(`has no development module in the ${platform} bundle`, () => {
      const { sources } = readExportFile(`${getFiles().bundle}.map`, sourceMapSchema);
      const directories = new Set(sources.map((source) => source.split('/')[1]));

      assert.ok(directories.has('src'), `Unexpected form of source paths: ${sources.at(-1)}`);
      assert.deepEqual(
        ['dev', 'test', 'e2e', 'bench'].filter((name) => directories.has(name)),
        [],
      );
    });

    void it(`keeps the ${platform} bytecode and assets within ${MAX_EXPORT_BYTES} bytes`, (context) => {
      const { bundle, assets } = getFiles();
      const sizeBytes = [bundle, ...assets.map(({ path }) => path)]
        .map((path) => statSync(join(OUTPUT_DIRECTORY, path)).size)
        .reduce((total, size) => total + size);

      context.diagnostic(`sizeBytes=${sizeBytes}`);
      assert.ok(sizeBytes <= MAX_EXPORT_BYTES, `sizeBytes=${sizeBytes}`);
    });
  }
});
