import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** `show(message, {label, onPress}?)` and `showError(message)`. */
export const useToast = () => useContext(ToastContext);
