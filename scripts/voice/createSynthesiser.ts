import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { PicoModule } from '@echogarden/svoxpico-wasm';

export const SAMPLE_RATE = 16_000;

const VOICE_FILE_NAMES = ['de-DE_ta.bin', 'de-DE_gl0_sg.bin'];
const ENGINE_MEMORY_BYTES = 2_500_000;
const BUFFER_BYTES = 1024;
const STATUS_OK = 0;
const STATUS_IDLE = 200;
const STATUS_BUSY = 201;

/** Turns text with Pico markup into mono 16-bit samples. */
type Synthesiser = (markup: string) => number[];

function checkStatus(status: number, expectedStatus = STATUS_OK): void {
  if (status !== expectedStatus) {
    throw new Error(`Pico returned status ${status}, expected ${expectedStatus}`);
  }
}

function allocateString(pico: PicoModule, text: string): number {
  const bytes = Buffer.from(`${text}\0`);
  const pointer = pico._malloc(bytes.length);
  pico.HEAPU8.set(bytes, pointer);
  return pointer;
}

/** Calls a C function that returns a handle through an output parameter. */
function createHandle(pico: PicoModule, call: (outHandle: number) => number): number {
  const outHandle = pico._malloc(4);
  checkStatus(call(outHandle));
  return pico.HEAP32[outHandle / 4] ?? 0;
}

function createEngine(pico: PicoModule, voiceDirectory: string): number {
  const memory = pico._malloc(ENGINE_MEMORY_BYTES);
  const system = createHandle(pico, (out) =>
    pico._pico_initialize(memory, ENGINE_MEMORY_BYTES, out),
  );
  const voiceName = allocateString(pico, 'German');
  checkStatus(pico._pico_createVoiceDefinition(system, voiceName));

  for (const fileName of VOICE_FILE_NAMES) {
    pico.FS.writeFile(fileName, readFileSync(path.join(voiceDirectory, fileName)));
    const resource = createHandle(pico, (out) =>
      pico._pico_loadResource(system, allocateString(pico, fileName), out),
    );
    const resourceName = pico._malloc(BUFFER_BYTES);
    checkStatus(pico._pico_getResourceName(system, resource, resourceName));
    checkStatus(pico._pico_addResourceToVoiceDefinition(system, voiceName, resourceName));
  }
  return createHandle(pico, (out) => pico._pico_newEngine(system, voiceName, out));
}

export async function createSynthesiser(voiceDirectory: string): Promise<Synthesiser> {
  // The package is an ES module, and tsx runs this script as CommonJS.
  const { default: createPicoModule } = await import('@echogarden/svoxpico-wasm');
  const pico = await createPicoModule();
  const engine = createEngine(pico, voiceDirectory);
  const buffer = pico._malloc(BUFFER_BYTES);
  const outCount = pico._malloc(2);
  const outType = pico._malloc(2);
  const readCount = (): number => pico.HEAP16[outCount / 2] ?? 0;

  function drainSamples(samples: number[]): void {
    let status: number;
    do {
      status = pico._pico_getData(engine, buffer, BUFFER_BYTES, outCount, outType);
      samples.push(...pico.HEAP16.subarray(buffer / 2, (buffer + readCount()) / 2));
    } while (status === STATUS_BUSY);
    checkStatus(status, STATUS_IDLE);
  }

  return (markup) => {
    const samples: number[] = [];
    let cursor = allocateString(pico, markup);
    const end = cursor + Buffer.byteLength(markup) + 1;
    while (cursor < end) {
      checkStatus(pico._pico_putTextUtf8(engine, cursor, end - cursor, outCount));
      cursor += readCount();
      drainSamples(samples);
    }
    return samples;
  };
}
