import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { ext: string }[] }>;
}

export interface PlatformExport {
  platform: Platform;
  bytecodeByteCount: number;
  /** From the project root, with a leading slash: "/src/App.tsx". */
  sourcePaths: string[];
  assetExtensions: string[];
}

function readOutputJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

/** Builds the production entry into dist/, as Hermes bytecode with separate source maps. */
export function exportApp(): PlatformExport[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

  const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
  return PLATFORMS.map((platform) => {
    const { bundle, assets } = fileMetadata[platform];
    return {
      platform,
      bytecodeByteCount: statSync(path.join(OUTPUT_DIRECTORY, bundle)).size,
      sourcePaths: readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources,
      assetExtensions: assets.map((asset) => asset.ext),
    };
  });
}
