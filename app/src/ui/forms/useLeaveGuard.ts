import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isConfirmingDiscard: boolean;
  confirmLeaving: () => void;
  cancelLeaving: () => void;
  /** Leaves without asking, after a save or a deletion. `navigate` defaults to going back. */
  leaveScreen: (navigate?: () => void) => void;
}

/** Asks before a form with unsaved changes is left, by button, gesture or Android Back. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirmingDiscard: blockedAction !== null,
    confirmLeaving() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeaving: () => setBlockedAction(null),
    leaveScreen(navigate = () => navigation.goBack()) {
      // The user may have left during the save. `navigate` would then remove another screen.
      if (!navigation.isFocused()) return;
      isLeavingRef.current = true;
      navigate();
    },
  };
}
