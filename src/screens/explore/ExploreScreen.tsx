import type { ReactElement } from 'react';

import { useActiveProfile } from '../../hooks/useActiveProfile';
import { HomeScreenFrame } from '../home/HomeScreenFrame';
import { ExploreContent } from './ExploreContent';

export function ExploreScreen(): ReactElement {
  const { id, range } = useActiveProfile();
  return (
    <HomeScreenFrame isWide>
      {/* Another child or range starts at 0, without ink, and ends every drag. */}
      <ExploreContent key={`${id}:${range}`} range={range} />
    </HomeScreenFrame>
  );
}
