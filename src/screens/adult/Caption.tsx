import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../../components/ui/Text';
import { colours } from '../../theme/theme';

export function Caption(textProps: ComponentProps<typeof Text>): ReactElement {
  return <Text variant="caption" colour={colours.textSecondary} {...textProps} />;
}
