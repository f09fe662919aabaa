import type { Standard } from '../../domain/earthLoopLimit';
import { applyChanges } from '../../domain/rows';
import { t } from '../../i18n';
import { useDialogs } from '../../providers/DialogProvider';
import { useEditorActions, useEditorState } from '../../providers/EditorProvider';
import { useSetting, useSettingsActions } from '../../providers/SettingsProvider';
import { STANDARD_CHOICES } from '../shared/standardChoices';

/**
 * Returns a function that gives the sheet a wiring standard: its own, the one in Settings, or the
 * user's answer, which Settings then keeps. It resolves to false if the user cancels.
 */
export function useRequireStandard(): () => Promise<boolean> {
  const sheetStandard = useEditorState((state) => state.sheet.standard);
  const defaultStandard = useSetting('standard');
  const { updateSettings } = useSettingsActions();
  const { requestEdit } = useEditorActions();
  const { showDialog } = useDialogs();

  async function askForStandard(): Promise<Standard | null> {
    const standard = await showDialog({
      icon: 'book-open-variant',
      title: t('circuits.protection.askStandard.title'),
      message: t('circuits.protection.askStandard.message'),
      actions: STANDARD_CHOICES.map((choice) => ({ ...choice, variant: 'tonal' })),
    });
    if (standard !== null) updateSettings({ standard });
    return standard;
  }

  return async () => {
    const standard = sheetStandard ?? defaultStandard ?? (await askForStandard());
    return standard !== null && requestEdit((sheet) => applyChanges(sheet, { standard }));
  };
}
