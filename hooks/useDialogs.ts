import { use } from 'react';

import { DialogContext } from '@/contexts/DialogContext';

interface Question {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface Choice<Value> {
  value: Value;
  label: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves to the chosen value, or to null when the user cancels. */
  askChoice<Value>(question: Question & { choices: Choice<Value>[] }): Promise<Value | null>;
  askConfirmation(
    question: Question & { confirmLabel: string; isDestructive?: boolean },
  ): Promise<boolean>;
}

/** iOS cannot present a dialog over an open `Sheet`, so ask from a screen. */
export function useDialogs(): Dialogs {
  const showDialog = use(DialogContext);

  const askChoice: Dialogs['askChoice'] = ({ choices, ...question }) =>
    new Promise((resolve) => {
      showDialog({
        ...question,
        options: choices.map(({ value, ...option }) => ({
          ...option,
          onPress: () => resolve(value),
        })),
        onCancel: () => resolve(null),
      });
    });

  const askConfirmation: Dialogs['askConfirmation'] = async ({
    confirmLabel,
    isDestructive,
    ...question
  }) => {
    const choices = [{ value: true, label: confirmLabel, isDestructive }];
    return (await askChoice({ ...question, choices })) ?? false;
  };

  return { askChoice, askConfirmation };
}
