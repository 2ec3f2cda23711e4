import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from '../ConfirmSheet';
import { useAdultLock } from '../gate/adultLock';

interface DiscardQuestion {
  /** Render it anywhere on the screen. */
  discardSheet: ReactElement | null;
  /** Call before a navigation that follows a save or a deletion. */
  allowLeaving: () => void;
}

/** Asks before any navigation drops the unsaved input of the screen. */
export function useDiscardQuestion(hasUnsavedInput: boolean): DiscardQuestion {
  const navigation = useNavigation();
  const { isLocked } = useAdultLock();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  // Behind the gate nobody could answer the question, and a child could not leave.
  usePreventRemove(hasUnsavedInput && !isLocked, ({ data: { action } }) => {
    if (isLeavingAllowed.current) return navigation.dispatch(action);
    Keyboard.dismiss();
    setBlockedAction(action);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
    discardSheet: blockedAction && (
      <ConfirmSheet
        title="Eingabe verwerfen?"
        message="Ihre Eingabe ist noch nicht gespeichert."
        confirmLabel="Verwerfen"
        cancelLabel="Weiter bearbeiten"
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
