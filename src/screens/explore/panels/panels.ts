import type { ComponentType } from 'react';

import type { IconName } from '../../../components/ui/Icon';
import { EXPLORE_SENTENCES } from '../../../domain/speech/sentences/exploreSentences';
import { CardsPanel } from './CardsPanel';
import { DigitPanel } from './DigitPanel';
import { MaterialPanel } from './MaterialPanel';
import { WritingPanel } from './WritingPanel';

export const PANEL_NAMES = ['material', 'digits', 'writing', 'cards'] as const;

export type PanelName = (typeof PANEL_NAMES)[number];

interface PanelDefinition {
  label: string;
  icon: IconName;
  instruction: string;
  /** Fills its parent. */
  Panel: ComponentType;
}

export const PANELS: Record<PanelName, PanelDefinition> = {
  material: {
    label: 'Legen',
    icon: 'cube-outline',
    instruction: EXPLORE_SENTENCES.buildNumber,
    Panel: MaterialPanel,
  },
  digits: {
    label: 'Tippen',
    icon: 'keypad-outline',
    instruction: EXPLORE_SENTENCES.typeNumber,
    Panel: DigitPanel,
  },
  writing: {
    label: 'Schreiben',
    icon: 'create-outline',
    instruction: EXPLORE_SENTENCES.writeNumber,
    Panel: WritingPanel,
  },
  cards: {
    label: 'Karten',
    icon: 'albums-outline',
    instruction: EXPLORE_SENTENCES.chooseCards,
    Panel: CardsPanel,
  },
};
