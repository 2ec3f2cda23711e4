import type { Stroke } from '../domain/ink/stroke';

interface CacheNode<T> {
  children: WeakMap<Stroke, CacheNode<T>>;
  entry?: { value: T };
}

/**
 * Calls `compute` once per sequence of stroke objects. Strokes are immutable, and an entry is freed
 * with its strokes.
 */
export function memoiseByStrokes<T>(compute: (strokes: Stroke[]) => T): (strokes: Stroke[]) => T {
  const root: CacheNode<T> = { children: new WeakMap() };
  return (strokes) => {
    let node = root;
    for (const stroke of strokes) {
      const child = node.children.get(stroke) ?? { children: new WeakMap() };
      node.children.set(stroke, child);
      node = child;
    }
    node.entry ??= { value: compute(strokes) };
    return node.entry.value;
  };
}
