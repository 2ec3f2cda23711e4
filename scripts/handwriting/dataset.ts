import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import * as v from 'valibot';

import type { Polyline } from '../../src/handwriting/polyline';

export type Ink = Polyline[];

interface Sample {
  writerId: string;
  ink: Ink;
}

export interface DigitSample extends Sample {
  digit: number;
}

export interface Dataset {
  digits: DigitSample[];
  nonDigits: Sample[];
}

/** 'holdout' is every sixth writer of 'train', and 'fit' is the rest of it. */
type Split = 'train' | 'fit' | 'holdout' | 'validation';

const HOLDOUT_INTERVAL = 6;

const sampleEntries = {
  writerId: v.string(),
  strokes: v.array(v.array(v.tuple([v.number(), v.number()]))),
};
const digitRecordSchema = v.object({ ...sampleEntries, digit: v.number() });
const nonDigitRecordSchema = v.object({ ...sampleEntries, split: v.string() });

function readRecords<T>(directory: string, name: string, schema: v.GenericSchema<T>): T[] {
  const text = gunzipSync(readFileSync(path.join(directory, `${name}.jsonl.gz`))).toString();
  return text
    .trim()
    .split('\n')
    .map((line) => v.parse(schema, JSON.parse(line)));
}

function convertStrokes(strokes: [number, number][][]): Ink {
  return strokes.map((points) => points.map(([x, y]) => ({ x, y })));
}

export function readDataset(directory: string, split: Split): Dataset {
  const fileSplit = split === 'validation' ? 'validation' : 'train';
  const digits = readRecords(directory, fileSplit, digitRecordSchema).map(
    ({ digit, writerId, strokes }) => ({ digit, writerId, ink: convertStrokes(strokes) }),
  );
  const nonDigits = readRecords(directory, 'non-digits', nonDigitRecordSchema)
    .filter((record) => record.split === fileSplit)
    .map(({ writerId, strokes }) => ({ writerId, ink: convertStrokes(strokes) }));
  if (split === fileSplit) return { digits, nonDigits };

  const writerIds = [...new Set(digits.map(({ writerId }) => writerId))].sort();
  const isInSplit = ({ writerId }: Sample): boolean =>
    (writerIds.indexOf(writerId) % HOLDOUT_INTERVAL === 0) === (split === 'holdout');
  return { digits: digits.filter(isInSplit), nonDigits: nonDigits.filter(isInSplit) };
}

/** Traced samples come from paper scans: their stroke count, order and direction mean nothing. */
export function isTraced({ writerId }: Sample): boolean {
  return writerId.startsWith('swiss');
}
