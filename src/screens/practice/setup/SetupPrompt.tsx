import type { ReactElement } from 'react';

import { OwlHero } from '../../../components/OwlHero';
import { OwlPrompt } from '../../../components/ui/OwlPrompt';
import { SETUP_SENTENCES } from '../../../domain/speech/sentences/setupSentences';
import { useFocusInstruction } from '../../../hooks/useFocusInstruction';
import { useLayoutClass } from '../../../hooks/useLayoutClass';
import type { SetupStatus } from './usePracticeSetup';

const TITLES: Record<SetupStatus, string> = {
  ready: SETUP_SENTENCES.question,
  nothing_selected: SETUP_SENTENCES.nothingSelected,
  nothing_usable: SETUP_SENTENCES.nothingUsable,
};

interface SetupPromptProps {
  status: SetupStatus;
  isLarge: boolean;
}

/** The owl's question, or the reason why the start button is disabled. */
export function SetupPrompt({ status, isLarge }: SetupPromptProps): ReactElement {
  const { isShort, isLandscape } = useLayoutClass();
  const title = TITLES[status];
  const isReady = status === 'ready';
  const onRepeat = useFocusInstruction(isReady ? [title, SETUP_SENTENCES.howToStart] : [title]);
  const pose = isReady ? 'idle' : 'think';
  if (!isLarge) return <OwlPrompt title={title} pose={pose} onRepeat={onRepeat} />;
  const owlSize = isShort || isLandscape ? 110 : 180;
  return <OwlHero title={title} pose={pose} owlSize={owlSize} onRepeat={onRepeat} />;
}
