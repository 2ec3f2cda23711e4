import { PAUSE_MS } from '../src/domain/speech/speechSegment';
import { VOICE_MANIFEST } from '../src/services/voice/voiceManifest.generated';

function getClipDurationMs(clipName: string): number {
  const clip = Object.values(VOICE_MANIFEST).find(({ name }) => name === clipName);
  return clip?.durationMs ?? PAUSE_MS;
}

/** expo-audio's playlist as its Swift and Kotlin sources behave, driven by Jest's clock. */
export class PlaylistDouble {
  static instances: PlaylistDouble[] = [];
  /** How long a new playlist loads before it sounds. */
  static loadDelayMs = 0;

  clipNames: string[] = [];
  playbackRate = 1;
  isReleased = false;
  private playedMs = 0;
  private playingSince: number | null = null;
  private hasFailed = false;
  private readonly loadDelayMs = PlaylistDouble.loadDelayMs;

  constructor() {
    PlaylistDouble.instances.push(this);
  }

  get isSounding(): boolean {
    return this.playingSince !== null && this.clipNames.length > 0 && !this.isReleased;
  }

  get currentStatus(): { currentIndex: number; currentTime: number } {
    let offsetMs = this.getPlayedMs();
    for (const [currentIndex, clipName] of this.clipNames.entries()) {
      const durationMs = getClipDurationMs(clipName);
      if (offsetMs < durationMs) return { currentIndex, currentTime: offsetMs / 1000 };
      offsetMs -= durationMs;
    }
    // A finished AVQueuePlayer has no current item, so it reports the last index at time 0.
    return { currentIndex: Math.max(0, this.clipNames.length - 1), currentTime: 0 };
  }

  add(source: unknown): void {
    if (typeof source !== 'object' || source === null || !('uri' in source)) {
      throw new TypeError(`source must be a record with a uri, got ${String(source)}`);
    }
    this.clipNames.push(String(source.uri));
  }

  play(): void {
    if (!this.hasFailed) this.playingSince = Date.now() + this.loadDelayMs;
  }

  /** Also what the library does by itself when a call comes in. */
  pause(): void {
    this.playedMs = this.getPlayedMs();
    this.playingSince = null;
  }

  clear(): void {
    this.clipNames = [];
    this.playedMs = 0;
    this.playingSince = null;
  }

  /** Only unregisters the playlist. */
  destroy(): void {}

  release(): void {
    this.isReleased = true;
  }

  /** After an error ExoPlayer is idle, and the library never prepares it again. */
  simulatePlayerError(): void {
    this.pause();
    this.hasFailed = true;
  }

  private getPlayedMs(): number {
    if (this.playingSince === null) return this.playedMs;
    return this.playedMs + Math.max(0, Date.now() - this.playingSince) * this.playbackRate;
  }
}
