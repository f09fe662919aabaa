import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { t } from '../../i18n';
import { useEditorNavigation } from '../../navigation/routes';
import { useDialogs } from '../../providers/DialogProvider';

/** Stops a stroke from starting the back swipe, and asks before a drawing is discarded. */
export function useDrawingGuard(hasUnsavedDrawing: boolean): void {
  const navigation = useEditorNavigation();
  const { confirmAction } = useDialogs();

  // The editor's stack and the root stack each have a back swipe of their own.
  useEffect(() => {
    function setSwipeEnabled(gestureEnabled: boolean): void {
      navigation.setOptions({ gestureEnabled });
      navigation.getParent()?.setOptions({ gestureEnabled });
    }
    setSwipeEnabled(false);
    return () => setSwipeEnabled(true);
  }, [navigation]);

  usePreventRemove(hasUnsavedDrawing, ({ data }) => {
    void confirmAction({
      icon: 'draw',
      title: t('qa.signatures.confirmDiscard'),
      confirmLabel: t('qa.signatures.discard'),
      isDestructive: true,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
