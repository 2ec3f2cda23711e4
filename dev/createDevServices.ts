import { Platform } from 'react-native';

import { createSeededRandom } from '../src/domain/random';
import { createDigitRecognizer } from '../src/handwriting/createDigitRecognizer';
import { createTimerSpeaker } from '../src/services/createTimerSpeaker';
import { createDeviceListener } from '../src/services/device/createDeviceListener';
import { createDeviceSpeaker } from '../src/services/device/createDeviceSpeaker';
import { deviceKeyValueStore } from '../src/services/device/deviceKeyValueStore';
import { devicePrinter } from '../src/services/device/devicePrinter';
import { loadRecognitionModule } from '../src/services/device/recognitionModule';
import type { DigitReading } from '../src/services/digitRecognizer';
import type { Services } from '../src/services/services';
import { browserPrinter } from './browserPrinter';
import { createScriptedRecognizer } from './createScriptedRecognizer';
import type { DevOptions } from './devOptions';
import {
  createSimulatedListener,
  type SimulatedListener,
} from './listener/createSimulatedListener';

export interface DevServices {
  services: Services;
  /** Null in a development build, which has the real recogniser. */
  simulatedListener: SimulatedListener | null;
}

function parseReading(text: string): DigitReading[] {
  const digits = text.match(/\d/g) ?? [];
  return digits.map((digit) => ({
    digit: Number(digit),
    confidence: 1 / digits.length,
    isMirrored: text.endsWith('m'),
  }));
}

/** The device's own services, except where `options` ask for a stand-in or the device has none. */
export function createDevServices({
  speaker,
  microphone,
  readings,
  seed,
}: DevOptions): DevServices {
  const isListenerSimulated = microphone !== undefined || loadRecognitionModule() === null;
  const simulatedListener = isListenerSimulated ? createSimulatedListener(microphone) : null;
  const services: Services = {
    speaker: speaker === 'silent' ? createTimerSpeaker() : createDeviceSpeaker(),
    listener: simulatedListener ?? createDeviceListener(),
    digitRecognizer: readings
      ? createScriptedRecognizer(readings.map(parseReading))
      : createDigitRecognizer(),
    keyValueStore: deviceKeyValueStore,
    printer: Platform.OS === 'web' ? browserPrinter : devicePrinter,
    random: seed === undefined ? Math.random : createSeededRandom(seed),
  };
  return { services, simulatedListener };
}
