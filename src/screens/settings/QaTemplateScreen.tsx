import type { ReactNode } from 'react';

import { Card } from '../../components/Card';
import { ListItemField } from '../../components/ListItemField';
import { Notice } from '../../components/Notice';
import { insertAt } from '../../domain/rows';
import { isBlank } from '../../domain/text';
import { useUndoToast } from '../../hooks/useUndoToast';
import { t } from '../../i18n';
import { useSetting, useSettingsActions } from '../../providers/SettingsProvider';
import { SettingsPage } from './SettingsPage';

const SINGLE_LINE_LENGTH = 30;

export function QaTemplateScreen(): ReactNode {
  const items = useSetting('qaTemplate');
  const { editSetting } = useSettingsActions();
  const showUndoToast = useUndoToast();

  function setItem(index: number, text: string): void {
    editSetting('qaTemplate', (current) => [
      ...current.slice(0, index),
      text,
      ...current.slice(index + 1),
    ]);
  }

  function removeItem(index: number, text: string): void {
    editSetting('qaTemplate', (current) => current.filter((_, other) => other !== index));
    showUndoToast(t('settings.qaTemplate.removed'), () =>
      editSetting('qaTemplate', (current) => insertAt(current, index, text)),
    );
  }

  return (
    <SettingsPage title={t('settings.qaTemplate.title')} subtitle={t('settings.qaTemplate.hint')}>
      <Card>
        {[...items, ''].map((text, index) => {
          const isNew = index === items.length;
          const number = index + 1;
          return (
            <ListItemField
              key={index}
              label={
                isNew ? t('settings.qaTemplate.add') : t('settings.qaTemplate.item', { number })
              }
              multiline
              lineCount={text.length > SINGLE_LINE_LENGTH ? 2 : 1}
              submitBehavior="blurAndSubmit"
              value={text}
              onChange={(changed) => setItem(index, changed)}
              onRemove={isNew ? undefined : () => removeItem(index, text)}
            />
          );
        })}
      </Card>
      {items.every(isBlank) && (
        <Notice tone="warning" message={t('settings.qaTemplate.blankHint')} />
      )}
    </SettingsPage>
  );
}
