import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DoubleTapGuard } from '../../components/ui/DoubleTapGuard';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { spacing } from '../../theme/theme';

/** The row of actions at the foot of a `SessionFrame`. Mount it anew for each step. */
export function SessionFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { gap } = useLayoutClass();
  const paddingBottom = insets.bottom + gap + spacing.xs;
  return (
    <DoubleTapGuard style={{ flexDirection: 'row', gap, paddingBottom }}>{children}</DoubleTapGuard>
  );
}
