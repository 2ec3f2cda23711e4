import type { RandomSource } from '../domain/random';
import type { DigitRecognizer } from './digitRecognizer';
import type { KeyValueStore } from './keyValueStore';
import type { Listener } from './listener';
import type { Printer } from './printer';
import type { Speaker } from './speaker';

/** Everything that an entry point hands to the app. */
export interface Services {
  speaker: Speaker;
  listener: Listener;
  digitRecognizer: DigitRecognizer;
  keyValueStore: KeyValueStore;
  printer: Printer;
  random: RandomSource;
}
