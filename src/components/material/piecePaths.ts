import type { Size } from '../../domain/geometry';
import { BUNDLE_SIZE } from '../../domain/material/materialCounts';
import { BLOCK_DEPTH } from '../../domain/material/pieceGeometry';

/** SVG paths of the grooves between cubes; the one after the fifth cube is drawn stronger. */
interface GroovePaths {
  fine: string;
  middle: string;
}

const MIDDLE_INDEX = 5;
const FINE_INDEXES = [1, 2, 3, 4, 6, 7, 8, 9];

function createGrooves(createPath: (fraction: number) => string): GroovePaths {
  return {
    fine: FINE_INDEXES.map((index) => createPath(index / BUNDLE_SIZE)).join(''),
    middle: createPath(MIDDLE_INDEX / BUNDLE_SIZE),
  };
}

export function createRodGrooves({ width, height }: Size): GroovePaths {
  return createGrooves((fraction) => `M0 ${fraction * height}h${width}`);
}

export function createPlateGrooves({ width }: Size, inset: number): GroovePaths {
  const edge = width - 2 * inset;
  return createGrooves((fraction) => {
    const position = inset + fraction * edge;
    return `M${inset} ${position}h${edge}M${position} ${inset}v${edge}`;
  });
}

interface BlockPaths {
  outline: string;
  top: string;
  side: string;
  grooves: GroovePaths;
}

/** A thousand block in oblique view, `inset` from the edges of `size`. */
export function createBlockPaths(size: Size, inset: number): BlockPaths {
  const edge = ((size.width - 2 * inset) * BUNDLE_SIZE) / (BUNDLE_SIZE + BLOCK_DEPTH);
  const depth = size.width - 2 * inset - edge;
  const [left, top] = [inset, inset + depth];
  const recede = `l${depth} ${-depth}`;
  return {
    outline: `M${left} ${top}${recede}h${edge}v${edge}l${-depth} ${depth}h${-edge}z`,
    top: `M${left} ${top}${recede}h${edge}l${-depth} ${depth}z`,
    side: `M${left + edge} ${top}${recede}v${edge}l${-depth} ${depth}z`,
    grooves: createGrooves(
      (fraction) =>
        `M${left} ${top + fraction * edge}h${edge}${recede}` +
        `M${left + fraction * edge} ${top + edge}v${-edge}${recede}` +
        `M${left + fraction * depth} ${top - fraction * depth}h${edge}v${edge}`,
    ),
  };
}
