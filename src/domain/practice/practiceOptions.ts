import { NUMBER_RANGES, type NumberRange } from '../numbers/numberRange';
import type { ProfileSettings } from '../profiles/profile';
import { DIRECTIONS, type Direction } from './direction';

/** What one session practises: the profile's settings, as narrowed in setup. */
export type PracticeOptions = Pick<
  ProfileSettings,
  'range' | 'directions' | 'mixDirections' | 'helpMode'
>;

export function listUsableDirections(
  profile: PracticeOptions,
  isMicrophoneUsable: boolean,
): Direction[] {
  return DIRECTIONS.filter(
    (direction) =>
      profile.directions.includes(direction) && (direction !== 'read_aloud' || isMicrophoneUsable),
  );
}

export function listSelectableRanges(profile: PracticeOptions): NumberRange[] {
  return NUMBER_RANGES.filter((range) => range <= profile.range);
}

/** Applies the child's `changes`, which can narrow the profile's range and directions only. */
export function resolvePracticeOptions(
  profile: PracticeOptions,
  changes: Partial<PracticeOptions>,
  isMicrophoneUsable: boolean,
): PracticeOptions {
  const { range, directions, mixDirections, helpMode } = { ...profile, ...changes };
  return {
    range: range <= profile.range ? range : profile.range,
    directions: listUsableDirections(profile, isMicrophoneUsable).filter((direction) =>
      directions.includes(direction),
    ),
    mixDirections,
    helpMode,
  };
}
