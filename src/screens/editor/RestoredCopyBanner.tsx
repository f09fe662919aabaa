import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useEditorState } from '../../providers/EditorProvider';
import { useStorage } from '../../providers/StorageProvider';
import { findCopySource } from '../../storage/restoredCopyRepository';
import { RestoredCopyLabel } from '../backup/RestoredCopyLabel';

export function RestoredCopyBanner(): ReactNode {
  const { database } = useStorage();
  const sheetId = useEditorState((state) => state.sheet.id);
  const { data: source } = useQuery({
    queryKey: ['copySource', sheetId],
    queryFn: () => database.read((orm) => findCopySource(orm, sheetId)),
  });
  return source && <RestoredCopyLabel source={source} />;
}
