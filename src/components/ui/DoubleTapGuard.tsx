import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Ignores touches just after it mounts, so that the second half of a double tap misses a button
 * that appears under the finger. Give it a new `key` for each step.
 */
export function DoubleTapGuard({ style, ...viewProps }: ViewProps): ReactElement {
  const [acceptsTouches, setAcceptsTouches] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTouches(true), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  // Without collapsable, Fabric would flatten the view and reinsert its children.
  return (
    <View
      collapsable={false}
      style={[style, { pointerEvents: acceptsTouches ? 'auto' : 'none' }]}
      {...viewProps}
    />
  );
}
