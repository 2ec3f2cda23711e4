import type { PlaybackOutcome } from '../speaker';
import type { ClipPlayer } from './clipPlayer';
import type { PlaybackPlan } from './planPlayback';

export const TICK_INTERVAL_MS = 40;
/** Audio that does not advance for this long never started, was interrupted or is stuck. */
export const STALL_TIMEOUT_MS = 3000;

interface PlaybackOptions {
  plan: PlaybackPlan;
  rate: number;
  /** Null runs the whole playback on the timer. */
  player: ClipPlayer | null;
  onSegment: (index: number) => void;
  onAudioProgress: () => void;
  onAudioFailure: () => void;
  onEnd: (outcome: PlaybackOutcome) => void;
}

export interface Playback {
  /** Stops the sound; the segments continue on the timer. */
  muteAudio(): void;
  stop(): void;
}

/** Reports each segment as the player reaches it, or on a timer where there is no sound. */
export function startPlayback(options: PlaybackOptions): Playback {
  const { plan, rate } = options;
  const finalPauseStartMs = plan.tracks.at(-1)?.startMs ?? 0;
  const interval = setInterval(advancePosition, TICK_INTERVAL_MS);
  let { player } = options;
  let positionMs = 0;
  let stalledMs = 0;
  let nextSegmentIndex = 0;
  let hasEnded = false;

  function muteAudio(): void {
    player?.stop();
    player = null;
  }

  function endPlayback(outcome: PlaybackOutcome): void {
    if (hasEnded) return;
    hasEnded = true;
    clearInterval(interval);
    muteAudio();
    options.onEnd(outcome);
  }

  function abandonAudio(): void {
    player?.reset();
    player = null;
    options.onAudioFailure();
  }

  function followPlayer(activePlayer: ClipPlayer): void {
    let playerPositionMs: number;
    try {
      const { trackIndex, offsetMs } = activePlayer.getPosition();
      playerPositionMs = (plan.tracks[trackIndex]?.startMs ?? 0) + offsetMs;
    } catch {
      abandonAudio();
      return;
    }

    if (playerPositionMs > positionMs) {
      positionMs = playerPositionMs;
      stalledMs = 0;
      options.onAudioProgress();
    } else {
      stalledMs += TICK_INTERVAL_MS;
      if (stalledMs >= STALL_TIMEOUT_MS) abandonAudio();
    }
  }

  function reportDueSegments(): void {
    while (!hasEnded && positionMs > (plan.segmentStartsMs[nextSegmentIndex] ?? Infinity)) {
      options.onSegment(nextSegmentIndex);
      nextSegmentIndex += 1;
    }
  }

  function advancePosition(): void {
    // The final pause runs on the timer, since the platforms differ in how they report the end.
    if (player && positionMs < finalPauseStartMs) followPlayer(player);
    else positionMs += TICK_INTERVAL_MS * rate;

    reportDueSegments();
    if (positionMs >= plan.durationMs) endPlayback('finished');
  }

  try {
    player?.play(
      plan.tracks.map((track) => track.clipName),
      rate,
    );
  } catch {
    abandonAudio();
  }

  return { muteAudio, stop: () => endPlayback('stopped') };
}
