import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../theme';

/** Decoration only: the words or the control around it carry the meaning. */
export function Icon({ name, size = 20, color = colors.muted }) {
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />
  );
}
