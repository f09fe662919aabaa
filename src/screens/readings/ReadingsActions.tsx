import type { ReactNode } from 'react';

import { ListCard } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import type { Sheet } from '../../domain/sheet';
import { t } from '../../i18n';
import { formatProtection } from '../../i18n/formatReading';
import { useEditorNavigation } from '../../navigation/routes';
import { NextSectionButton } from '../editor/NextSectionButton';
import { AddReadingButton } from './AddReadingButton';

export function ReadingsActions({ sheet }: { sheet: Sheet }): ReactNode {
  const navigation = useEditorNavigation();
  const usesOwnProtection =
    sheet.circuits.length === 0 || sheet.readings.some((reading) => reading.circuitId === null);
  return (
    <Stack>
      <AddReadingButton circuitId={null} />
      <ListCard>
        {usesOwnProtection && (
          <ListRow
            icon="electric-switch-closed"
            title={t('circuits.protection.title')}
            subtitle={formatProtection(sheet.protection) || t('circuits.protection.prompt')}
            onPress={() => navigation.navigate('SheetProtection')}
          />
        )}
        <ListRow
          icon="view-list-outline"
          title={t('circuits.add')}
          subtitle={t('circuits.addHint')}
          onPress={() => navigation.navigate('AddCircuits')}
        />
      </ListCard>
      <NextSectionButton section="Defects" />
    </Stack>
  );
}
