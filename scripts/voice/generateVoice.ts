import { PAUSE_MS } from '../../src/domain/speech/speechSegment';
import { PAUSE_CLIP_NAME } from '../../src/services/voice/clip';
import { listClipDefinitions, type ClipDefinition } from './clipCatalogue';
import { listClipNames, readClipDurationMs, removeClip, writeClip } from './clipFiles';
import { createManifest } from './createManifest';
import { createSynthesiser, SAMPLE_RATE } from './createSynthesiser';
import { masterClip } from './masterClip';
import { writeClipModules, writeManifestModule } from './writeGeneratedModules';

/** In percent of Pico's default. A volume of 70 clips. */
const VOLUME_LEVEL = 45;
const SPEED_LEVELS = { word: 80, sentence: 88 };

function createMarkup({ kind, segmentTexts }: ClipDefinition): string {
  const text = segmentTexts.join('');
  const utterance = /[.!?]$/.test(text) ? text : `${text}.`;
  return `<volume level="${VOLUME_LEVEL}"><speed level="${SPEED_LEVELS[kind]}">${utterance}</speed></volume>`;
}

async function synthesiseClips(
  definitions: readonly ClipDefinition[],
  voiceDirectory: string | undefined,
): Promise<void> {
  if (definitions.length === 0) return;
  if (voiceDirectory === undefined) {
    const names = definitions.map(({ name }) => name).join(', ');
    throw new Error(`pass the directory with Pico's German voice to synthesise: ${names}`);
  }
  const synthesise = await createSynthesiser(voiceDirectory);
  for (const definition of definitions) {
    writeClip(definition.name, masterClip(synthesise(createMarkup(definition))));
  }
}

/** Existing clips stay as they are: they may be recordings, and Pico's output varies by run. */
async function generateVoice(voiceDirectory: string | undefined): Promise<void> {
  const definitions = listClipDefinitions();
  const requiredNames = [PAUSE_CLIP_NAME, ...definitions.map(({ name }) => name)];
  const existingNames = listClipNames();
  const missingDefinitions = definitions.filter(({ name }) => !existingNames.includes(name));
  const obsoleteNames = existingNames.filter((name) => !requiredNames.includes(name));

  await synthesiseClips(missingDefinitions, voiceDirectory);
  writeClip(PAUSE_CLIP_NAME, new Array<number>((PAUSE_MS * SAMPLE_RATE) / 1000).fill(0));
  writeManifestModule(createManifest(definitions, readClipDurationMs));
  writeClipModules(requiredNames);
  obsoleteNames.forEach(removeClip);

  console.log(
    `${requiredNames.length} clips: ${missingDefinitions.length} synthesised, ${obsoleteNames.length} removed`,
  );
}

void generateVoice(process.argv[2]);
