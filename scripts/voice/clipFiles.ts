import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { SAMPLE_RATE } from './createSynthesiser';

const CLIP_DIRECTORY = path.resolve(__dirname, '../../assets/voice');
const EXTENSION = '.wav';

export function getClipPath(name: string): string {
  return path.join(CLIP_DIRECTORY, name + EXTENSION);
}

export function listClipNames(): string[] {
  return readdirSync(CLIP_DIRECTORY)
    .filter((fileName) => fileName.endsWith(EXTENSION))
    .map((fileName) => path.basename(fileName, EXTENSION));
}

export function writeClip(name: string, samples: readonly number[]): void {
  const waveFile = new WaveFile();
  waveFile.fromScratch(1, SAMPLE_RATE, '16', samples);
  writeFileSync(getClipPath(name), waveFile.toBuffer());
}

export function removeClip(name: string): void {
  rmSync(getClipPath(name));
}

/** Reads the header, so that a recording may have any sample rate and channel count. */
export function readClipDurationMs(name: string): number {
  const waveFile = new WaveFile(readFileSync(getClipPath(name)));
  const { chunkSize } = waveFile.data as { chunkSize: number };
  const { byteRate } = waveFile.fmt as { byteRate: number };
  return Math.round((chunkSize / byteRate) * 1000);
}
