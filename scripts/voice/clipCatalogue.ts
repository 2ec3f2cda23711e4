import { createHash } from 'node:crypto';

import { MAX_NUMBER } from '../../src/domain/numbers/numberRange';
import { splitNumberWord } from '../../src/domain/numbers/numberWord';
import { normaliseSpelling } from '../../src/domain/numbers/transcript/wordPieces';
import { ALL_SENTENCES } from '../../src/domain/speech/sentences/allSentences';
import { createClipKey } from '../../src/services/voice/clip';

export interface ClipDefinition {
  key: string;
  name: string;
  kind: 'word' | 'sentence';
  segmentTexts: string[];
}

const MAX_SLUG_LENGTH = 40;

/** Android's resource names allow only a to z, digits and underscores. */
function createSlug(text: string): string {
  return (normaliseSpelling(text).match(/[a-z0-9]+/g) ?? []).join('_');
}

function defineWord(segmentTexts: string[]): ClipDefinition {
  const name = createSlug(segmentTexts.join(''));
  return { key: createClipKey(segmentTexts), name, kind: 'word', segmentTexts };
}

/** The hash gives a reworded sentence a new file, however late in it the change is. */
function defineSentence(text: string): ClipDefinition {
  const hash = createHash('sha256').update(text).digest('hex').slice(0, 6);
  const name = `${createSlug(text).slice(0, MAX_SLUG_LENGTH)}_${hash}`;
  return { key: createClipKey([text]), name, kind: 'sentence', segmentTexts: [text] };
}

function listWholeWordValues(): number[] {
  const digits = [1, 2, 3, 4, 5, 6, 7, 8, 9];
  return [
    ...Array.from({ length: 100 }, (_, value) => value),
    ...digits.map((digit) => digit * 100),
    ...digits.map((digit) => digit * 1000),
    MAX_NUMBER,
  ];
}

/** Lists the whole words, their pieces and the sentences, each once, sorted by name. */
export function listClipDefinitions(): ClipDefinition[] {
  const words = listWholeWordValues().map((value) =>
    splitNumberWord(value).map((segment) => segment.text),
  );
  const definitions = [
    ...ALL_SENTENCES.map(defineSentence),
    ...words.map(defineWord),
    ...words.flat().map((piece) => defineWord([piece])),
  ];
  const definitionsByKey = new Map(definitions.map((definition) => [definition.key, definition]));
  return [...definitionsByKey.values()].sort((left, right) => (left.name < right.name ? -1 : 1));
}
