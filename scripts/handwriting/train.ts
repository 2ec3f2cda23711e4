import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { createSeededRandom } from '../../src/domain/random';
import { createExampleSource } from './createExampleSource';
import { readDataset } from './dataset';
import { encodeLayer } from './encodeLayer';
import { trainNetwork } from './trainNetwork';

const SEED = 47;
const USAGE =
  'Usage: npm run train:handwriting -- <directory> [--holdout] [--batches <count>] [--output <file>]';

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      holdout: { type: 'boolean', default: false },
      batches: { type: 'string', default: '30000' },
      output: { type: 'string', default: 'src/handwriting/weights.generated.json' },
    },
  });
  const [directory] = positionals;
  const batchCount = Number(values.batches);
  if (directory === undefined || !(batchCount >= 1)) throw new Error(USAGE);

  const dataset = readDataset(directory, values.holdout ? 'fit' : 'train');
  const drawExample = createExampleSource(dataset, createSeededRandom(SEED));
  const layers = await trainNetwork(drawExample, batchCount, SEED);
  const json = `${JSON.stringify(layers.map(encodeLayer))}\n`;
  writeFileSync(values.output, json);
  console.log(`Wrote ${json.length} bytes to ${values.output}`);
}

void main();
