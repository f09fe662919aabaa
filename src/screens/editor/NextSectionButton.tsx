import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import type { Section } from '../../domain/sections';
import { t } from '../../i18n';
import { useOpenSection } from './useOpenSection';

export function NextSectionButton({ section }: { section: Section }): ReactNode {
  const openSection = useOpenSection();
  return (
    <Button
      label={t('editor.next', { section: t(`terms.section.${section}`) })}
      variant="tonal"
      trailingIcon="arrow-right"
      onPress={() => openSection(section)}
    />
  );
}
