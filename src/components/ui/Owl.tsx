import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colours, getPlaceColours } from '../../theme/theme';

export type OwlPose = 'idle' | 'happy' | 'think' | 'detective';

interface OwlProps {
  pose?: OwlPose;
  size: number;
}

const WING_COLOUR = '#2B4C6F';
const HANDLE_COLOUR = '#B97F12';
const UNITS_COLOUR = getPlaceColours(0).material;
const TENS_COLOUR = getPlaceColours(1).material;

const BODY_PATH =
  'M19 12q11 2 20 9 10-4 21-4t21 4q9-7 20-9 3 13-1 23 5 10 5 27c0 32-18 50-45 50S15 94 15 62q0-17 5-27-4-10-1-23z';
const RESTING_WINGS_PATH =
  'M17 66c-7 12-4 28 8 36 6-10 4-27-8-36zM103 66c7 12 4 28-8 36-6-10-4-27 8-36z';
const RAISED_WINGS_PATH =
  'M22 80C8 76 1 62 3 52c12 2 22 10 25 22zM98 80c14-4 21-18 19-28-12 2-22 10-25 22z';

const PUPIL_CENTRES = {
  idle: { leftX: 43, rightX: 77, y: 52 },
  think: { leftX: 45, rightX: 83, y: 48 },
  detective: { leftX: 41, rightX: 79, y: 52 },
};

export function Owl({ pose = 'idle', size }: OwlProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Rect x={40} y={108} width={15} height={9} rx={4.5} fill={colours.reward} />
      <Rect x={65} y={108} width={15} height={9} rx={4.5} fill={colours.reward} />
      <Path d={BODY_PATH} fill={colours.primary} />
      <Path d={pose === 'happy' ? RAISED_WINGS_PATH : RESTING_WINGS_PATH} fill={WING_COLOUR} />
      <Path d="M35 104q0-26 25-26t25 26q-10 8-25 8t-25-8z" fill={colours.rewardTint} />
      <Rect x={49} y={86} width={7} height={20} rx={2} fill={TENS_COLOUR} />
      <Rect x={60} y={99} width={7} height={7} rx={2} fill={UNITS_COLOUR} />
      <Rect x={60} y={90} width={7} height={7} rx={2} fill={UNITS_COLOUR} />
      <Circle cx={41} cy={52} r={19} fill={colours.card} stroke={TENS_COLOUR} strokeWidth={4} />
      <Circle cx={79} cy={52} r={19} fill={colours.card} stroke={UNITS_COLOUR} strokeWidth={4} />
      <Eyes pose={pose} />
      <Path d="M53 65q7-5 14 0-2 9-7 12-5-3-7-12z" fill={colours.reward} />
      {pose === 'detective' && <MagnifyingGlass />}
    </Svg>
  );
}

function Eyes({ pose }: { pose: OwlPose }): ReactElement {
  if (pose === 'happy') {
    return (
      <Path
        d="M32 55q9-12 18 0M70 55q9-12 18 0"
        fill="none"
        stroke={colours.text}
        strokeWidth={4.5}
        strokeLinecap="round"
      />
    );
  }
  const { leftX, rightX, y } = PUPIL_CENTRES[pose];
  return (
    <G>
      {[leftX, rightX].map((x) => (
        <G key={x}>
          <Circle cx={x} cy={y} r={8.5} fill={colours.text} />
          <Circle cx={x + 3} cy={y - 3} r={2.8} fill={colours.card} />
        </G>
      ))}
    </G>
  );
}

function MagnifyingGlass(): ReactElement {
  return (
    <G>
      <Path d="M96 70l15 19" stroke={HANDLE_COLOUR} strokeWidth={8} strokeLinecap="round" />
      <Circle cx={80} cy={52} r={23} fill={colours.card} stroke={colours.reward} strokeWidth={6} />
      <Circle cx={78} cy={52} r={12.5} fill={colours.text} />
      <Circle cx={83} cy={47} r={4} fill={colours.card} />
    </G>
  );
}
