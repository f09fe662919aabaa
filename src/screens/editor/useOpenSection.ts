import type { Section } from '../../domain/sections';
import { useEditorNavigation } from '../../navigation/routes';
import { TabActions } from '@react-navigation/native';

/** Returns a function that switches tabs. Call it from a tab. */
export function useOpenSection(): (section: Section) => void {
  const navigation = useEditorNavigation();
  return (section) => navigation.dispatch(TabActions.jumpTo(section));
}
