import type { ReactElement } from 'react';

import { useProfileStore } from '../../hooks/useStores';
import { Notice } from './Notice';

export function PendingWritesNotice(): ReactElement | null {
  const hasPendingWrites = useProfileStore((state) => state.hasPendingWrites);
  const retryPendingWrites = useProfileStore((state) => state.retryPendingWrites);
  if (!hasPendingWrites) return null;
  return (
    <Notice
      icon="warning-outline"
      message="Einige Änderungen sind noch nicht gespeichert. Schließen Sie die App nicht und prüfen Sie, ob auf dem Gerät Speicherplatz frei ist."
      action={{ label: 'Erneut speichern', onPress: () => void retryPendingWrites() }}
    />
  );
}
