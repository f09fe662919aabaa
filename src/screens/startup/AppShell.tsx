import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import type { ThemeMode } from '../../domain/settings';
import { DialogProvider } from '../../providers/DialogProvider';
import { useServices } from '../../providers/ServicesProvider';
import { ThemeProvider } from '../../providers/ThemeProvider';
import { ToastProvider } from '../../providers/ToastProvider';
import { CrashScreen } from './CrashScreen';

/** The theme, dialogs, toasts and error boundary. None of them needs the database. */
export function AppShell({
  themeMode,
  children,
}: PropsWithChildren<{ themeMode: ThemeMode }>): ReactNode {
  const { crashReporter } = useServices();
  return (
    <ThemeProvider mode={themeMode}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => crashReporter.reportError(error)}
      >
        <ToastProvider>
          <DialogProvider>{children}</DialogProvider>
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}
