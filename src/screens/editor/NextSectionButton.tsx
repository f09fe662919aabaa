import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../../components/Button';
import type { Section } from '../../domain/sections';
import { t } from '../../i18n';
import { useOpenSection } from './useOpenSection';

interface NextSectionButtonProps extends Pick<ComponentProps<typeof Button>, 'variant' | 'style'> {
  section: Section;
}

export function NextSectionButton({ section, ...props }: NextSectionButtonProps): ReactNode {
  const openSection = useOpenSection();
  return (
    <Button
      label={t('editor.next', { section: t(`terms.section.${section}`) })}
      variant="tonal"
      trailingIcon="arrow-right"
      onPress={() => openSection(section)}
      {...props}
    />
  );
}
