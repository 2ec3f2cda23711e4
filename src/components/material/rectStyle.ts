import type { ViewStyle } from 'react-native';

import type { Rect } from '../../domain/geometry';

export function createRectStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
