import { ActionIcon, Button, Menu } from '@mantine/core';
import { Copy, Ellipsis, Trash2, Upload } from 'lucide-react';
import { useState, type ReactElement } from 'react';
import { Link, useNavigate } from 'react-router';
import { api } from '../../../api/client';
import { ConfirmDialog } from '../../../components/dialogs/ConfirmDialog';
import { formatCount } from '../../../utils/formatNumber';
import { notifyProblem, notifySuccess } from '../../../utils/notify';
import { usePaperMutationOptions, type Paper } from '../paperQueries';
import { ExportMenu } from './ExportMenu';
import { PublishDialog } from './PublishDialog';

interface DialogProps {
  paper: Paper;
  onClose(): void;
}

function UnpublishDialog({ paper, onClose }: DialogProps): ReactElement {
  const unpublishPaper = api.useMutation(
    'post',
    '/admin/papers/{id}/unpublish',
    usePaperMutationOptions(paper.id),
  );
  return (
    <ConfirmDialog
      title="Unpublish this paper?"
      submitLabel="Unpublish"
      isSubmitDisabled={paper.sessionId !== null}
      onSubmit={() =>
        unpublishPaper.mutateAsync({ params: { path: { id: paper.id } } })
      }
      onClose={onClose}
    >
      {paper.sessionId
        ? 'This paper belongs to a session. An administrator must take it off the session first.'
        : 'It becomes a draft, and students can no longer start it. Their attempts and results stay.'}
    </ConfirmDialog>
  );
}

function DeleteDialog({ paper, onClose }: DialogProps): ReactElement {
  const navigate = useNavigate();
  const deletePaper = api.useMutation('delete', '/admin/papers/{id}', {
    // A refetch of this paper would fail, and the list refetches when it mounts.
    meta: { skipsInvalidation: true },
  });
  return (
    <ConfirmDialog
      title="Delete this draft?"
      submitLabel="Delete draft"
      isDestructive
      onClose={onClose}
      onSubmit={async () => {
        await deletePaper.mutateAsync({ params: { path: { id: paper.id } } });
        notifySuccess('Draft deleted.');
        await navigate('/papers', { replace: true });
      }}
    >
      “{paper.title}” and its {formatCount(paper.questionCount, 'question')}{' '}
      will be deleted. This can’t be undone.
    </ConfirmDialog>
  );
}

export function PaperActions({ paper }: { paper: Paper }): ReactElement {
  const navigate = useNavigate();
  const [dialog, setDialog] = useState<'publish' | 'unpublish' | 'delete'>();
  const duplicateMutation = api.useMutation(
    'post',
    '/admin/papers/{id}/duplicate',
    {
      onError: notifyProblem,
      onSuccess(copy) {
        notifySuccess('Copied to a new draft.');
        return navigate(`/papers/${copy.id}`);
      },
    },
  );
  const dialogProps = { paper, onClose: () => setDialog(undefined) };

  return (
    <>
      <ExportMenu paper={paper} />
      {paper.publishedAt ? (
        <Button variant="default" onClick={() => setDialog('unpublish')}>
          Unpublish…
        </Button>
      ) : (
        <Button onClick={() => setDialog('publish')}>Publish…</Button>
      )}
      <Menu position="bottom-end">
        <Menu.Target>
          <ActionIcon
            variant="default"
            size={36}
            aria-label="More paper actions"
            loading={duplicateMutation.isPending}
          >
            <Ellipsis size={18} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          {!paper.frozenAt && (
            <Menu.Item
              component={Link}
              to={`/papers/import?paperId=${paper.id}`}
              leftSection={<Upload size={16} />}
            >
              Import questions
            </Menu.Item>
          )}
          <Menu.Item
            leftSection={<Copy size={16} />}
            onClick={() =>
              duplicateMutation.mutate({ params: { path: { id: paper.id } } })
            }
          >
            Duplicate
          </Menu.Item>
          {!paper.publishedAt && !paper.frozenAt && (
            <Menu.Item
              c="red"
              leftSection={<Trash2 size={16} />}
              onClick={() => setDialog('delete')}
            >
              Delete draft
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      {dialog === 'publish' && <PublishDialog {...dialogProps} />}
      {dialog === 'unpublish' && <UnpublishDialog {...dialogProps} />}
      {dialog === 'delete' && <DeleteDialog {...dialogProps} />}
    </>
  );
}
