import type { Storage } from '../storage/storage';
import { createRequiredContext } from './createRequiredContext';

export const [StorageProvider, useStorage] = createRequiredContext<Storage>('StorageProvider');
