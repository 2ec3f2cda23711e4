declare module '@echogarden/svoxpico-wasm' {
  /** The Emscripten module. Each `_pico_` function takes pointers and returns a status code. */
  export interface PicoModule {
    FS: { writeFile(path: string, data: Uint8Array): void };
    HEAPU8: Uint8Array;
    HEAP16: Int16Array;
    HEAP32: Int32Array;
    _malloc(byteCount: number): number;
    _pico_initialize(memory: number, byteCount: number, outSystem: number): number;
    _pico_createVoiceDefinition(system: number, voiceName: number): number;
    _pico_loadResource(system: number, path: number, outResource: number): number;
    _pico_getResourceName(system: number, resource: number, outName: number): number;
    _pico_addResourceToVoiceDefinition(system: number, voiceName: number, name: number): number;
    _pico_newEngine(system: number, voiceName: number, outEngine: number): number;
    _pico_putTextUtf8(engine: number, text: number, byteCount: number, outCount: number): number;
    _pico_getData(
      engine: number,
      buffer: number,
      byteCount: number,
      outCount: number,
      outType: number,
    ): number;
  }

  export default function createPicoModule(): Promise<PicoModule>;
}
