import { MAX_NUMBER } from './numberRange';
import { countDigits, type PlaceValue } from './placeValue';

export interface WordSegment {
  text: string;
  /** The place values that the piece stands for; none for "und". */
  placeValues: PlaceValue[];
}

interface GroupPlaceValues {
  units: PlaceValue;
  tens: PlaceValue;
  hundreds: PlaceValue;
}

const LOWER_GROUP: GroupPlaceValues = { units: 0, tens: 1, hundreds: 2 };
const THOUSANDS_GROUP: GroupPlaceValues = { units: 3, tens: 4, hundreds: 5 };

// Each list is indexed by digit.
const UNIT_WORDS = ['', 'ein', 'zwei', 'drei', 'vier', 'fünf', 'sechs', 'sieben', 'acht', 'neun'];
const TEEN_STEMS = ['', '', '', 'drei', 'vier', 'fünf', 'sech', 'sieb', 'acht', 'neun'];
const TENS_WORDS = [
  '',
  'zehn',
  'zwanzig',
  'dreißig',
  'vierzig',
  'fünfzig',
  'sechzig',
  'siebzig',
  'achtzig',
  'neunzig',
];

function createSegment(text: string | undefined, ...placeValues: PlaceValue[]): WordSegment {
  if (!text) throw new RangeError(`no word piece for placeValues ${placeValues.join(', ')}`);
  return { text, placeValues };
}

function splitBelowHundred(value: number, group: GroupPlaceValues): WordSegment[] {
  const unitsDigit = value % 10;
  const tensDigit = Math.floor(value / 10);
  if (value === 0) return [];
  if (value === 1 && group === LOWER_GROUP) return [createSegment('eins', group.units)];
  if (value < 10) return [createSegment(UNIT_WORDS[unitsDigit], group.units)];
  if (value === 11) return [createSegment('elf', group.tens, group.units)];
  if (value === 12) return [createSegment('zwölf', group.tens, group.units)];

  const tensSegment = createSegment(TENS_WORDS[tensDigit], group.tens);
  if (unitsDigit === 0) return [tensSegment];
  if (tensDigit === 1) return [createSegment(TEEN_STEMS[unitsDigit], group.units), tensSegment];
  return [createSegment(UNIT_WORDS[unitsDigit], group.units), createSegment('und'), tensSegment];
}

function splitGroup(value: number, group: GroupPlaceValues): WordSegment[] {
  const segments = splitBelowHundred(value % 100, group);
  if (value < 100) return segments;
  const hundredsWord = `${UNIT_WORDS[Math.floor(value / 100)]}hundert`;
  return [createSegment(hundredsWord, group.hundreds), ...segments];
}

/** Splits the word for `value` into its pieces, in spoken order. */
export function splitNumberWord(value: number): WordSegment[] {
  if (!Number.isInteger(value) || value < 0 || value > MAX_NUMBER) {
    throw new RangeError(`value must be an integer from 0 to ${MAX_NUMBER}, got ${value}`);
  }
  if (value === 0) return [createSegment('null', 0)];
  if (value === MAX_NUMBER) return [createSegment('eine Million', 6)];

  const lowerSegments = splitGroup(value % 1000, LOWER_GROUP);
  const thousands = Math.floor(value / 1000);
  if (thousands === 0) return lowerSegments;

  const { units, tens, hundreds } = THOUSANDS_GROUP;
  const groupPlaceValues = [hundreds, tens, units].slice(-countDigits(thousands));
  return [
    ...splitGroup(thousands, THOUSANDS_GROUP),
    createSegment('tausend', ...groupPlaceValues),
    ...lowerSegments,
  ];
}

export function formatNumberWord(value: number): string {
  return splitNumberWord(value)
    .map((segment) => segment.text)
    .join('');
}
