import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { OwlMessage } from '../components/OwlMessage';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';

export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <OwlMessage
        pose="think"
        title="Hoppla!"
        message={'Da ist etwas schiefgegangen.\nDeine gelösten Aufgaben sind noch da.'}
      />
      <Button label="Zurück zum Start" icon="home" onPress={() => resetErrorBoundary()} />
    </Screen>
  );
}
