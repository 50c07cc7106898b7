import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

/**
 * Blocks navigation away from a form while `hasChanges`. Pass the result to `DiscardSheet`,
 * and call `allowLeaving()` before navigating after a save.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isConfirming: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardChanges() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
