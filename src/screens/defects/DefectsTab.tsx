import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { getOpenDefects } from '../../domain/defect';
import { findRow } from '../../domain/rows';
import { t } from '../../i18n';
import { useEditorNavigation } from '../../navigation/routes';
import { useSheet } from '../../providers/EditorProvider';
import { useServices } from '../../providers/ServicesProvider';
import { NextSectionButton } from '../editor/NextSectionButton';
import { DefectCard } from './DefectCard';

export function DefectsTab(): ReactNode {
  const navigation = useEditorNavigation();
  const { createId } = useServices().cryptography;
  const { defects, photos } = useSheet();
  const openCount = getOpenDefects(defects).length;
  const rectifiedCount = defects.length - openCount;

  const addButton = (
    <Button
      label={t('evidence.defects.add')}
      icon="plus"
      onPress={() => navigation.navigate('Defect', { defectId: createId() })}
    />
  );
  return (
    <Screen isTab>
      {defects.length === 0 ? (
        <EmptyState
          icon="alert-outline"
          title={t('evidence.defects.empty.title')}
          message={t('evidence.defects.empty.message')}
        >
          {addButton}
        </EmptyState>
      ) : (
        <>
          <Section title={t('evidence.defects.counts', { openCount, rectifiedCount })}>
            {defects.map((defect) => (
              <DefectCard key={defect.id} defect={defect} photo={findRow(photos, defect.photoId)} />
            ))}
          </Section>
          {addButton}
        </>
      )}
      <NextSectionButton section="Labels" />
    </Screen>
  );
}
