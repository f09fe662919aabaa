import type { ReactNode } from 'react';

import { CancellableProgress } from '../../components/CancellableProgress';
import type { LinkSharer } from './useShareLink';

export function UploadProgress({ progress, cancelUpload }: LinkSharer): ReactNode {
  if (!progress) return null;
  const { message, fraction } = progress;
  return <CancellableProgress label={message} fraction={fraction} onCancel={cancelUpload} />;
}
