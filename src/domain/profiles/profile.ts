import type { NumberRange } from '../numbers/numberRange';
import { DIRECTIONS, type Direction } from '../practice/direction';
import type { HelpMode } from '../practice/task';

export const MAX_PROFILE_COUNT = 100;
/** In user-perceived characters. */
export const MAX_NAME_LENGTH = 20;
export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;

export const AVATAR_COLOURS = [
  '#FFD98A',
  '#A8E0DC',
  '#F9C0D4',
  '#CFC4F7',
  '#FFC5A1',
  '#D5E8A3',
  '#BFE0F7',
  '#E3D3C0',
] as const;

export interface ProfileSettings {
  range: NumberRange;
  directions: Direction[];
  mixDirections: boolean;
  helpMode: HelpMode;
  speechRate: number;
  micEnabled: boolean;
}

export interface Profile extends ProfileSettings {
  id: string;
  name: string;
  colour: string;
  createdAt: string;
}

export const DEFAULT_SETTINGS: ProfileSettings = {
  range: 100,
  directions: [...DIRECTIONS],
  mixDirections: true,
  helpMode: 'auto',
  speechRate: 1,
  micEnabled: true,
};
