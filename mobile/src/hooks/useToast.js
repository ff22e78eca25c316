import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/**
 * `show(message, {label, onPress}?)`, `showError(message)`, and `hideAction()`, which
 * takes away a toast whose action no longer applies.
 */
export const useToast = () => useContext(ToastContext);
