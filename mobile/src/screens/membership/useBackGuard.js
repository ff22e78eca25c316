import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `isOn`, the header's arrow, Android's button and the swipe call `onBack`
 * and leave the screen in place. `popTo` still leaves it.
 */
export function useBackGuard(isOn, onBack) {
  const navigation = useNavigation();
  usePreventRemove(isOn, ({ data: { action } }) =>
    action.type === 'POP_TO' ? navigation.dispatch(action) : onBack(),
  );
}
