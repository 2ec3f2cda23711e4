import type { ComponentProps, ReactElement } from 'react';

import { Text } from '../../components/ui/Text';
import { insertSoftHyphens } from './hyphenation';
import { useAdultLayout } from './useAdultLayout';

interface ParagraphProps extends ComponentProps<typeof Text> {
  children: string;
}

/** Text whose long words are hyphenated at a large font scale, instead of being cut anywhere. */
export function Paragraph({ children, ...textProps }: ParagraphProps): ReactElement {
  const { isTextLarge } = useAdultLayout();
  return (
    // Android ignores soft hyphens while the frequency is 'none'.
    <Text android_hyphenationFrequency={isTextLarge ? 'normal' : 'none'} {...textProps}>
      {isTextLarge ? insertSoftHyphens(children) : children}
    </Text>
  );
}
