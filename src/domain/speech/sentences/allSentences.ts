import { DETECTIVE_SENTENCES } from './detectiveSentences';
import { EXPLORE_SENTENCES } from './exploreSentences';
import { INPUT_SENTENCES } from './inputSentences';
import { PRACTICE_SENTENCES } from './practiceSentences';
import { SESSION_SENTENCES } from './sessionSentences';
import { SETUP_SENTENCES } from './setupSentences';

/** Every sentence that needs a clip. After a change, run `npm run generate:voice`. */
export const ALL_SENTENCES: readonly string[] = [
  DETECTIVE_SENTENCES,
  EXPLORE_SENTENCES,
  INPUT_SENTENCES,
  PRACTICE_SENTENCES,
  SESSION_SENTENCES,
  SETUP_SENTENCES,
].flatMap((sentences) => Object.values(sentences));
