import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useMemo,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { waitForModalDismissal } from './modalDismissal';
import { useRequiredContext } from './useRequiredContext';

interface DialogText {
  title: string;
  message?: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

interface DialogButton {
  label: string;
  variant?: 'primary' | 'tonal' | 'danger';
  onPress: () => void;
}

interface Choice<Value> extends Omit<DialogButton, 'onPress'> {
  value: Value;
}

interface ChoiceRequest<Value> extends DialogText {
  choices: Choice<Value>[];
}

interface ConfirmRequest extends DialogText {
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface DialogContent extends DialogText {
  buttons: DialogButton[];
  onCancel: () => void;
}

interface DialogActions {
  requestConfirmation: (request: ConfirmRequest) => Promise<boolean>;
  /** Resolves to the chosen value, or to null when the user cancels. */
  requestChoice: <const Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
}

const DialogActionsContext = createContext<DialogActions | null>(null);
const CurrentDialogContext = createContext<DialogContent | undefined>(undefined);

export function DialogProvider({ children }: PropsWithChildren): ReactElement {
  const [dialogQueue, setDialogQueue] = useState<DialogContent[]>([]);

  const actions = useMemo<DialogActions>(() => {
    async function requestChoice<Value>({
      choices,
      ...text
    }: ChoiceRequest<Value>): Promise<Value | null> {
      Keyboard.dismiss();
      const chosenValue = await new Promise<Value | null>((resolve) => {
        const buttons = choices.map(({ value, ...button }) => ({
          ...button,
          onPress: () => resolve(value),
        }));
        setDialogQueue((queue) => [...queue, { ...text, buttons, onCancel: () => resolve(null) }]);
      });
      setDialogQueue((queue) => queue.slice(1));
      await waitForModalDismissal();
      return chosenValue;
    }

    async function requestConfirmation({
      confirmLabel,
      isDestructive,
      ...text
    }: ConfirmRequest): Promise<boolean> {
      const variant = isDestructive ? 'danger' : 'primary';
      const answer = await requestChoice({
        ...text,
        choices: [{ value: true, label: confirmLabel, variant }],
      });
      return answer === true;
    }

    return { requestChoice, requestConfirmation };
  }, []);

  return (
    <DialogActionsContext value={actions}>
      <CurrentDialogContext value={dialogQueue[0]}>{children}</CurrentDialogContext>
    </DialogActionsContext>
  );
}

export function useConfirm(): DialogActions['requestConfirmation'] {
  return useRequiredContext(DialogActionsContext, 'DialogProvider').requestConfirmation;
}

export function useChoose(): DialogActions['requestChoice'] {
  return useRequiredContext(DialogActionsContext, 'DialogProvider').requestChoice;
}

export function useCurrentDialog(): DialogContent | undefined {
  return useContext(CurrentDialogContext);
}
