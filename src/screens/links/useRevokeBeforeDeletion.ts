import { revokeLinks } from '../../api/linkOperations';
import type { DialogContent } from '../../components/Dialog';
import { isFinal, isLive } from '../../domain/link';
import { joinParts } from '../../domain/text';
import { useInvalidateLinks } from '../../hooks/useLinks';
import { t } from '../../i18n';
import { useDialogs } from '../../providers/DialogProvider';
import { useStorage } from '../../providers/StorageProvider';
import { useShowToast } from '../../providers/ToastProvider';
import { listLinks, type LinkScope } from '../../storage/linkRepository';
import { describeRevocationFailure } from './linkDialogs';

type DeletionText = Pick<DialogContent, 'title' | 'message'>;

/** Both functions resolve to whether the deletion may go ahead. */
interface DeletionGuard {
  /** Revokes the links of `scope`. If some stay live, the user decides. */
  revokeOrConfirm: (scope: LinkScope) => Promise<boolean>;
  /** Asks for confirmation with `text` and the counts of live links and replies, then revokes. */
  confirmAndRevoke: (scope: LinkScope, text: DeletionText) => Promise<boolean>;
}

/** A deletion also deletes management tokens, so it is the last chance to revoke their links. */
export function useRevokeBeforeDeletion(): DeletionGuard {
  const { database } = useStorage();
  const { confirmDeletion, showDialog } = useDialogs();
  const showToast = useShowToast();
  const invalidateLinks = useInvalidateLinks();

  async function revokeOrConfirm(scope: LinkScope): Promise<boolean> {
    const links = await database.read((orm) => listLinks(orm, scope));
    if (links.every(isFinal)) return true;

    const hideToast = showToast(t('links.deletion.revoking'));
    const failures = await revokeLinks(database, scope).finally(hideToast);
    await invalidateLinks();
    const problem = describeRevocationFailure(failures);
    if (!problem) return true;

    const choice = await showDialog({
      ...problem,
      message: joinParts([problem.message, t('links.deletion.warning')], '\n\n'),
      actions: [
        { value: 'retry', label: t('common.tryAgain') },
        { value: 'delete', label: t('links.deletion.proceed'), variant: 'dangerTonal' },
      ],
    });
    return choice === 'retry' ? revokeOrConfirm(scope) : choice === 'delete';
  }

  async function confirmAndRevoke(scope: LinkScope, text: DeletionText): Promise<boolean> {
    const links = await database.read((orm) => listLinks(orm, scope));
    const count = links.filter(isLive).length;
    const notice = count > 0 && t('links.deletion.notice', { count });
    const replyCount = links.filter((link) => link.acknowledgement !== null).length;
    const replyNotice = replyCount > 0 && t('links.deletion.replyNotice', { count: replyCount });
    const message = joinParts([text.message, notice, replyNotice], '\n\n');
    return (await confirmDeletion({ ...text, message })) && revokeOrConfirm(scope);
  }

  return { revokeOrConfirm, confirmAndRevoke };
}
