import { createContext } from 'react';

export interface DialogOption {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface DialogRequest {
  title: string;
  message?: string;
  cancelLabel?: string;
  options: DialogOption[];
  onCancel: () => void;
}

export const DialogContext = createContext<(request: DialogRequest) => void>(() => {
  throw new Error('A dialog was requested outside DialogProvider.');
});
