import { findTrapType, TRAP_TYPES } from '../../src/domain/detective/trap';
import { NUMBER_RANGES } from '../../src/domain/numbers/numberRange';
import { computeShare } from '../sampling';
import { createChild } from './simulatedChild';

const MAX_SHARE_DEVIATION = 0.02;

describe('the three trap types', () => {
  it.each(NUMBER_RANGES)('are equally frequent in range %i', async (range) => {
    const { sessionStore } = await createChild({ range });
    const trapTypes = Array.from({ length: 300 }, () => {
      sessionStore.getState().startDetective();
      return sessionStore.getState().detective?.pairs.map(findTrapType);
    })
      .flat()
      .filter((trapType) => trapType !== null);

    const deviations = TRAP_TYPES.map((expectedType) =>
      Math.abs(computeShare(trapTypes, (trapType) => trapType === expectedType) - 1 / 3),
    );
    expect(Math.max(...deviations)).toBeLessThan(MAX_SHARE_DEVIATION);
  });
});
