import type { ProfileSeed } from '../dev/seedProfiles';
import { getPieceName } from '../src/domain/material/pieceNames';
import { getDigit, listNonzeroPlaceValues } from '../src/domain/numbers/placeValue';
import type { Direction } from '../src/domain/practice/direction';

/** A profile with one direction, whose next session starts with `number`. */
export function seedFirstTask(direction: Direction, number: number): Partial<ProfileSeed> {
  return {
    directions: [direction],
    range: number > 1000 ? 1_000_000 : number > 100 ? 1000 : 100,
    repeatItems: [{ number, direction, dueAfterTasks: 1 }],
  };
}

/** The supply buttons to press for `value`, one entry for each piece. */
export function listSupplyLabels(value: number): string[] {
  return listNonzeroPlaceValues(value).flatMap((placeValue) =>
    Array(getDigit(value, placeValue)).fill(`${getPieceName(placeValue)} dazulegen`),
  );
}
