import { ANDROID_MAX_VALUE_BYTES } from '../createMemoryStore';

export const MALFORMED_VALUES = [
  { title: 'malformed JSON', text: '{"version":1,"records":[{"id":' },
  { title: 'an empty string', text: '' },
  { title: 'JSON null', text: 'null' },
  { title: 'JSON without a version', text: '[1,2,3]' },
  { title: 'JSON of the wrong shape', text: '{"version":1,"records":7,"items":{},"stats":[]}' },
];

export const UNREADABLE_VALUES = [
  { title: 'a newer format version', text: '{"version":2,"rows":[]}' },
  { title: 'a value above 2 MB', text: 'x'.repeat(ANDROID_MAX_VALUE_BYTES + 1) },
];
