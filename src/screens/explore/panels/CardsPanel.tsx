import type { ReactElement } from 'react';

import { CardPicker } from '../../../components/cards/CardPicker';
import { selectValue } from '../../../stores/exploreStore';
import { useExploreStore } from '../exploreContext';

export function CardsPanel(): ReactElement {
  const value = useExploreStore(selectValue);
  const range = useExploreStore((state) => state.range);
  const toggleCard = useExploreStore((state) => state.toggleCard);
  return <CardPicker value={value} range={range} onToggleCard={toggleCard} />;
}
