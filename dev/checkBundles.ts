/** Fails when an exported bundle holds a file from dev/ or exceeds its size budget. */
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 9_000_000;

interface ExportMetadata {
  fileMetadata: Record<'android' | 'ios', { bundle: string }>;
}

const { fileMetadata }: ExportMetadata = JSON.parse(readFileSync('dist/metadata.json', 'utf8'));

for (const platform of ['android', 'ios'] as const) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const { size } = statSync(bundlePath);

  assert(sources.includes('/index.ts'), `The ${platform} bundle lacks the production entry.`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  assert.deepEqual(devSources, [], `The ${platform} bundle holds files from dev/.`);
  assert(
    size <= MAX_BUNDLE_BYTES,
    `The ${platform} bundle has ${size} bytes, over ${MAX_BUNDLE_BYTES}.`,
  );

  console.log(
    `${platform}: ${(size / 1e6).toFixed(1)} MB, ${sources.length} modules, none from dev/`,
  );
}
