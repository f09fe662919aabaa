import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { ErrorState, LoadingState } from '../../components/EmptyState';
import type { Sheet } from '../../domain/sheet';
import { createSheet } from '../../domain/sheetFactory';
import { useGetSheetContext } from '../../hooks/useCreationContext';
import { t } from '../../i18n';
import { EditorNavigator } from '../../navigation/EditorNavigator';
import type { RootScreenProps } from '../../navigation/routes';
import { EditorProvider } from '../../providers/EditorProvider';
import { useStorage } from '../../providers/StorageProvider';
import { loadSheet } from '../../storage/sheetRepository';
import { StackScreen } from '../shared/StackScreen';
import { useCreateEditorStore } from './useCreateEditorStore';
import { useLeaveGuard } from './useLeaveGuard';

export function EditorScreen({ route }: RootScreenProps<'Editor'>): ReactNode {
  const { sheetId } = route.params;
  if (sheetId === null) return <NewSheetEditor />;
  return <StoredSheetEditor key={sheetId} sheetId={sheetId} routeKey={route.key} />;
}

function NewSheetEditor(): ReactNode {
  const getSheetContext = useGetSheetContext();
  const [sheet] = useState(() => createSheet(getSheetContext()));
  return <Editor sheet={sheet} isNew />;
}

function StoredSheetEditor({
  sheetId,
  routeKey,
}: {
  sheetId: string;
  routeKey: string;
}): ReactNode {
  const { database } = useStorage();
  const query = useQuery({
    // With the route's key, a reopened sheet can never start from the copy of an earlier visit.
    queryKey: ['editor', routeKey, sheetId],
    queryFn: () => database.read((orm) => loadSheet(orm, sheetId)),
    staleTime: Infinity,
  });

  if (query.data) return <Editor sheet={query.data} isNew={false} />;
  return (
    <StackScreen title={t('editor.sheet')} isScrollable={query.isError}>
      {query.isError ? (
        <ErrorState
          title={t('editor.loadError.title')}
          message={t('editor.loadError.message')}
          onRetry={() => void query.refetch()}
        />
      ) : (
        <LoadingState />
      )}
    </StackScreen>
  );
}

function Editor({ sheet, isNew }: { sheet: Sheet; isNew: boolean }): ReactNode {
  const store = useCreateEditorStore(sheet, isNew);
  useLeaveGuard(store);
  return (
    <EditorProvider value={store}>
      <EditorNavigator />
    </EditorProvider>
  );
}
