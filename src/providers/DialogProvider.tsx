import { useMemo, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Dialog, type DialogContent } from '../components/Dialog';
import { t } from '../i18n';
import { createRequiredContext } from './createRequiredContext';

interface Confirmation extends Omit<DialogContent, 'actions'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

interface Dialogs {
  /** Resolves to the value of the chosen action, or to null if the user dismisses the dialog. */
  showDialog: <Value extends string>(content: DialogContent<Value>) => Promise<Value | null>;
  confirmAction: (confirmation: Confirmation) => Promise<boolean>;
  /** A confirmation whose action is "Delete". */
  confirmDeletion: (text: Pick<DialogContent, 'title' | 'message'>) => Promise<boolean>;
}

const [Provider, useDialogs] = createRequiredContext<Dialogs>('DialogProvider');
export { useDialogs };

/** Shows one dialog at a time. A new dialog dismisses the open one. */
export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [content, setContent] = useState<DialogContent | null>(null);
  const resolveChoice = useRef<(value: string | null) => void>(null);

  const dialogs = useMemo((): Dialogs => {
    async function showDialog<Value extends string>(
      nextContent: DialogContent<Value>,
    ): Promise<Value | null> {
      resolveChoice.current?.(null);
      // Paper's dialog does not move for the keyboard.
      Keyboard.dismiss();
      setContent(nextContent);
      const choice = await new Promise<string | null>((resolve) => {
        resolveChoice.current = resolve;
      });
      return nextContent.actions.find((action) => action.value === choice)?.value ?? null;
    }

    async function confirmAction(confirmation: Confirmation): Promise<boolean> {
      const { confirmLabel, isDestructive, ...text } = confirmation;
      const variant = isDestructive ? 'danger' : 'primary';
      const choice = await showDialog({
        tone: isDestructive ? 'fail' : 'primary',
        ...text,
        actions: [{ value: 'confirm', label: confirmLabel, variant }],
      });
      return choice !== null;
    }

    return {
      showDialog,
      confirmAction,
      confirmDeletion: (text) =>
        confirmAction({
          ...text,
          icon: 'trash-can-outline',
          confirmLabel: t('common.delete'),
          isDestructive: true,
        }),
    };
  }, []);

  function closeDialog(value: string | null): void {
    setContent(null);
    resolveChoice.current?.(value);
  }

  return (
    <Provider value={dialogs}>
      <View style={styles.content} aria-hidden={content !== null} collapsable={false}>
        {children}
      </View>
      {content && <Dialog {...content} onClose={closeDialog} />}
    </Provider>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
