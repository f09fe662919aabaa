import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { t } from '../../i18n';
import { useRootNavigation } from '../../navigation/routes';

export function SelectionActions({ sheetIds }: { sheetIds: string[] }): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Button
      label={t('records.selection.createPack')}
      icon="file-document-multiple-outline"
      isDisabled={sheetIds.length === 0}
      onPress={() => navigation.navigate('Pack', { sheetIds })}
    />
  );
}
