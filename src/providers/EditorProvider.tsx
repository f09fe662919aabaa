import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { Sheet } from '../domain/sheet';
import type { EditorActions, EditorState, EditorStore } from '../stores/editorStore';
import { createRequiredContext } from './createRequiredContext';

export const [EditorProvider, useEditorStore] =
  createRequiredContext<EditorStore>('EditorProvider');

/**
 * Subscribes to the editor only while the calling screen is focused. Hidden tabs stay mounted, and
 * would otherwise render on every key press.
 */
export function useEditorState<Selected>(selector: (state: EditorState) => Selected): Selected {
  const store = useEditorStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', onChange);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) onChange();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

export function useSheet(): Sheet {
  return useEditorState((state) => state.sheet);
}

export function useEditorActions(): EditorActions {
  return useEditorStore().getState().actions;
}
