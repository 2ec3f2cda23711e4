import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';

import { colours } from '../../theme/theme';

/** 'word-parts' is our own symbol for split speech. */
export type IconName = keyof typeof Ionicons.glyphMap | 'word-parts';

interface IconProps {
  name: IconName;
  size?: number;
  colour?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, colour = colours.text }: IconProps): ReactElement {
  if (name !== 'word-parts') return <Ionicons aria-hidden name={name} size={size} color={colour} />;
  return (
    <Svg aria-hidden width={size * 1.2} height={size} viewBox="0 0 26 22" fill={colour}>
      <Rect x={0} y={7} width={8} height={8} rx={3} />
      <Circle cx={13} cy={11} r={2.2} />
      <Rect x={18} y={7} width={8} height={8} rx={3} />
    </Svg>
  );
}
