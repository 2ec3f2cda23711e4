import { createAudioPlaylist, setAudioModeAsync } from 'expo-audio';

import { PlaylistDouble } from '../../../test/PlaylistDouble';
import {
  createNumberSpeech,
  createSentenceSpeech,
  type PlaybackMode,
} from '../../domain/speech/speechSegment';
import type { PlaybackOutcome, Speaker } from '../speaker';
import { planPlayback } from '../voice/planPlayback';
import { STALL_TIMEOUT_MS, TICK_INTERVAL_MS } from '../voice/startPlayback';
import { createDeviceSpeaker } from './createDeviceSpeaker';

jest.mock('expo-audio', () => ({ createAudioPlaylist: jest.fn(), setAudioModeAsync: jest.fn() }));
// Each clip's module id is an index into mockClipNames, and its address is its name.
const mockClipNames = ['silent_pause', 'siebenundvierzig', 'sieben', 'und', 'vierzig'];
jest.mock('./clipModules.generated', () => ({
  CLIP_MODULES: { silent_pause: 0, siebenundvierzig: 1, sieben: 2, und: 3, vierzig: 4 },
}));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (moduleId: number) => ({ uri: mockClipNames[moduleId], localUri: null }) },
}));

interface Observation {
  outcome: Promise<PlaybackOutcome>;
  /** For each reported segment, the time since `speak`. */
  segmentTimesMs: number[];
}

function speakFortySeven(speaker: Speaker, mode: PlaybackMode = 'whole', rate = 1): Observation {
  const startTime = Date.now();
  const segmentTimesMs: number[] = [];
  const outcome = speaker.speak(createNumberSpeech(47, mode), rate, () =>
    segmentTimesMs.push(Date.now() - startTime),
  );
  return { outcome, segmentTimesMs };
}

function getPlaylist(): PlaylistDouble {
  const playlist = PlaylistDouble.instances.at(-1);
  if (!playlist) throw new Error('no playlist was created');
  return playlist;
}

beforeEach(() => {
  jest.useFakeTimers();
  PlaylistDouble.instances = [];
  PlaylistDouble.loadDelayMs = 0;
  (createAudioPlaylist as jest.Mock).mockImplementation(() => new PlaylistDouble());
});

afterEach(() => jest.clearAllTimers());

describe('playback', () => {
  it('is heard despite the iOS mute switch', () => {
    createDeviceSpeaker();

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
  });

  it('queues the clips at the given rate', () => {
    speakFortySeven(createDeviceSpeaker(), 'whole', 0.5);

    expect(getPlaylist()).toMatchObject({
      clipNames: ['siebenundvierzig', 'silent_pause'],
      playbackRate: 0.5,
      isSounding: true,
    });
  });

  it.each<[PlaybackMode, number]>([
    ['whole', 0.5],
    ['whole', 1.5],
    ['split', 0.5],
    ['split', 1.5],
  ])('reports each segment as it sounds, %s at rate %d after a slow start', (mode, rate) => {
    PlaylistDouble.loadDelayMs = 700;
    const { segmentTimesMs } = speakFortySeven(createDeviceSpeaker(), mode, rate);
    jest.runAllTimers();

    const { segmentStartsMs } = planPlayback(createNumberSpeech(47, mode));
    const lagsMs = segmentStartsMs.map(
      (startMs, index) => (segmentTimesMs[index] ?? NaN) - (700 + startMs / rate),
    );
    expect(Math.min(...lagsMs)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...lagsMs)).toBeLessThanOrEqual(TICK_INTERVAL_MS);
  });

  it('finishes when the playlist ran out while JavaScript was busy', async () => {
    const speaker = createDeviceSpeaker();
    const { outcome } = speakFortySeven(speaker);
    jest.setSystemTime(Date.now() + 10_000);
    jest.runAllTimers();

    expect([await outcome, speaker.getAudibility()]).toEqual(['finished', 'audible']);
  });

  it('stops the sound and the segments on stop', async () => {
    const speaker = createDeviceSpeaker();
    const { outcome, segmentTimesMs } = speakFortySeven(speaker);
    jest.advanceTimersByTime(100);
    speaker.stop();
    jest.runAllTimers();

    expect(await outcome).toBe('stopped');
    expect(segmentTimesMs).toHaveLength(1);
    expect(getPlaylist().isSounding).toBe(false);
  });

  it('replaces a running playback', async () => {
    const speaker = createDeviceSpeaker();
    const first = speakFortySeven(speaker, 'split');
    speakFortySeven(speaker, 'whole');

    expect(await first.outcome).toBe('stopped');
    expect(getPlaylist().clipNames).toEqual(['siebenundvierzig', 'silent_pause']);
  });

  it('reuses one playlist', () => {
    const speaker = createDeviceSpeaker();
    for (let count = 0; count < 50; count += 1) speakFortySeven(speaker);

    expect(PlaylistDouble.instances).toHaveLength(1);
  });
});

describe('muting', () => {
  it('runs the segments without sound while muted', () => {
    const speaker = createDeviceSpeaker();
    speaker.setMuted(true);
    const { segmentTimesMs } = speakFortySeven(speaker);
    jest.runAllTimers();

    expect(PlaylistDouble.instances).toEqual([]);
    expect(segmentTimesMs).toHaveLength(3);
  });

  it('silences a running playback and keeps its segments in step', () => {
    const speaker = createDeviceSpeaker();
    const audible = speakFortySeven(speaker);
    jest.runAllTimers();

    const muted = speakFortySeven(speaker);
    jest.advanceTimersByTime(200);
    speaker.setMuted(true);
    expect(getPlaylist().isSounding).toBe(false);
    jest.runAllTimers();

    expect(muted.segmentTimesMs).toEqual(audible.segmentTimesMs);
  });

  it('tells subscribers about a system volume of 0 and its end', () => {
    const watchVolume = jest.fn<void, [(volume: number) => void]>();
    const speaker = createDeviceSpeaker(watchVolume);
    const audibilities: string[] = [];
    speaker.subscribeToAudibility(() => audibilities.push(speaker.getAudibility()));

    [0, 0.2].forEach((volume) => watchVolume.mock.lastCall?.[0](volume));

    expect(audibilities).toEqual(['volume_zero', 'audible']);
  });
});

describe('failures', () => {
  it('falls back to captions and the timer when playback never starts', async () => {
    PlaylistDouble.loadDelayMs = Infinity;
    const speaker = createDeviceSpeaker();
    const { outcome, segmentTimesMs } = speakFortySeven(speaker);
    jest.runAllTimers();

    expect([await outcome, speaker.getAudibility()]).toEqual(['finished', 'unavailable']);
    expect(segmentTimesMs).toHaveLength(3);
  });

  it('falls back at once when the library throws', () => {
    (createAudioPlaylist as jest.Mock).mockImplementation(() => {
      throw new Error('Session activation failed');
    });
    const speaker = createDeviceSpeaker();
    speakFortySeven(speaker);

    expect(speaker.getAudibility()).toBe('unavailable');
  });

  it('falls back for a text without a clip', async () => {
    const speaker = createDeviceSpeaker();
    const outcome = speaker.speak(createSentenceSpeech('Ohne Aufnahme.'), 1, jest.fn());
    jest.runAllTimers();

    expect([await outcome, speaker.getAudibility()]).toEqual(['finished', 'unavailable']);
  });

  it('reports the remaining segments once when a call interrupts', async () => {
    const { outcome, segmentTimesMs } = speakFortySeven(createDeviceSpeaker());
    jest.advanceTimersByTime(100);
    getPlaylist().pause();
    jest.runAllTimers();

    expect(await outcome).toBe('finished');
    expect(segmentTimesMs).toHaveLength(3);
  });

  it('stays silent when the system resumes playback after a call', () => {
    speakFortySeven(createDeviceSpeaker());
    getPlaylist().pause();
    jest.runAllTimers();
    getPlaylist().play();

    expect(getPlaylist().isSounding).toBe(false);
  });

  it('waits through a short interruption', () => {
    const speaker = createDeviceSpeaker();
    speakFortySeven(speaker);
    getPlaylist().pause();
    jest.advanceTimersByTime(STALL_TIMEOUT_MS / 2);
    getPlaylist().play();
    jest.runAllTimers();

    expect(speaker.getAudibility()).toBe('audible');
  });

  it('becomes audible again with the playback after a player error', () => {
    const speaker = createDeviceSpeaker();
    speakFortySeven(speaker);
    getPlaylist().simulatePlayerError();
    jest.runAllTimers();
    expect(speaker.getAudibility()).toBe('unavailable');

    speakFortySeven(speaker);
    jest.advanceTimersByTime(TICK_INTERVAL_MS);

    expect(speaker.getAudibility()).toBe('audible');
  });
});
