export const colours = {
  background: '#FAFAFA',
  card: '#FFFFFF',
  inset: '#EDF1F5',
  border: '#E5E7EB',
  /** For outlines that carry meaning; 3:1 against every surface. */
  outline: '#74879B',
  track: '#DFE6EE',
  text: '#102A43',
  textSecondary: '#486581',
  textOnPrimary: '#FFFFFF',
  primary: '#17324D',
  primaryEdge: '#091A2A',
  secondaryEdge: '#DCE1E7',
  reward: '#F5B83D',
  rewardTint: '#FFF3D6',
  rewardBorder: '#F3DDA4',
  rewardText: '#8A5A00',
  scrim: 'rgba(16, 42, 67, 0.32)',
} as const;

export interface PlaceColours {
  text: string;
  tint: string;
  /** The background of a whole column; lighter than `tint`. */
  column: string;
  material: string;
  materialEdge: string;
}

const UNITS_COLOURS: PlaceColours = {
  text: '#137638',
  tint: '#DCF5E3',
  column: '#EDFAF1',
  material: '#5CC583',
  materialEdge: '#15803D',
};

const TENS_COLOURS: PlaceColours = {
  text: '#1D5BD6',
  tint: '#DFEAFF',
  column: '#EFF4FF',
  material: '#6FA0F7',
  materialEdge: '#1D5BD6',
};

const HUNDREDS_COLOURS: PlaceColours = {
  text: '#BD3027',
  tint: '#FDE5E1',
  column: '#FEF2F0',
  material: '#F08A7E',
  materialEdge: '#C7352B',
};

const NEUTRAL_COLOURS: PlaceColours = {
  text: colours.text,
  tint: colours.inset,
  column: '#F5F7FA',
  material: '#E9C98F',
  materialEdge: '#A67C33',
};

/** Green, blue and red repeat from the thousands up (Montessori order). */
export function getPlaceColours(placeValue: number, isColoured = true): PlaceColours {
  if (!isColoured) return NEUTRAL_COLOURS;
  if (placeValue % 3 === 0) return UNITS_COLOURS;
  return placeValue % 3 === 1 ? TENS_COLOURS : HUNDREDS_COLOURS;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { card: 24, tile: 20, button: 16, small: 12, pill: 999 } as const;

export const sizes = { touchTarget: 48, contentWidth: 720, minTabletSide: 600 } as const;

export const shadows = {
  card: '0 6px 14px rgba(15, 23, 42, 0.06)',
  raised: '0 2px 6px rgba(15, 23, 42, 0.1)',
  sheet: '0 -8px 24px rgba(15, 23, 42, 0.1)',
} as const;

export const fonts = {
  regular: 'Inter_400Regular',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
  /** For numbers, number words and names. */
  school: 'KauzSchule-Bold',
} as const;

export const typography = {
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.8 },
  prompt: { fontFamily: fonts.extraBold, fontSize: 21, lineHeight: 27, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  smallLabel: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
    color: colours.textSecondary,
  },
} as const;
