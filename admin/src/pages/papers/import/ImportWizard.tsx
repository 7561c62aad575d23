import { Button } from '@mantine/core';
import { useRef, useState, type ReactElement } from 'react';
import { useNavigate } from 'react-router';
import { api } from '../../../api/client';
import type { Schemas } from '../../../api/types';
import { UnsavedChangesPrompt } from '../../../components/dialogs/UnsavedChangesPrompt';
import { formatCount } from '../../../utils/formatNumber';
import { notifyProblem, notifySuccess } from '../../../utils/notify';
import { createUploadRequest } from '../fileUploads';
import { useNewPaperForm } from '../settings/settingsValues';
import { CheckStep } from './CheckStep';
import { ChooseFileStep } from './ChooseFileStep';
import { ImportSteps } from './ImportSteps';
import { NewPaperStep } from './NewPaperStep';
import { SkipRowsBar } from './SkipRowsBar';
import { useImportPreview, type ImportOptions } from './useImportPreview';

interface ImportWizardProps {
  /** The paper to append to. Without it, the import creates a draft. */
  paperId?: string;
}

function FileImport({
  paperId,
  file,
  onChangeFile,
}: ImportWizardProps & { file: File; onChangeFile(): void }): ReactElement {
  const navigate = useNavigate();
  const [options, setOptions] = useState<ImportOptions>({});
  const [skipInvalidRows, setSkipInvalidRows] = useState(false);
  const [areRowsConfirmed, setAreRowsConfirmed] = useState(false);
  const isSaved = useRef(false);
  const newPaperForm = useNewPaperForm();
  const previewQuery = useImportPreview(file, options);
  const importMutation = api.useMutation('post', '/admin/question-imports');

  const rows = previewQuery.data?.rows ?? [];
  const validCount = rows.filter(row => row.question).length;
  const invalidCount = rows.length - validCount;
  const canContinue =
    validCount > 0 &&
    (invalidCount === 0 || skipInvalidRows) &&
    !previewQuery.isFetching;
  const importLabel = `Import ${formatCount(validCount, 'question')}`;

  function changeOptions(changes: ImportOptions): void {
    setOptions(currentOptions => ({ ...currentOptions, ...changes }));
    // Other options can make other rows invalid.
    setSkipInvalidRows(false);
  }

  async function importQuestions(
    target: Schemas['ImportTarget'],
  ): Promise<void> {
    const paper = await importMutation.mutateAsync(
      createUploadRequest(file, {
        options: { ...options, skipInvalidRows },
        target,
      }),
    );
    isSaved.current = true;
    notifySuccess(`${formatCount(validCount, 'question')} imported.`);
    await navigate(`/papers/${paper.id}`);
  }

  return (
    <>
      <ImportSteps
        activeIndex={areRowsConfirmed ? 2 : 1}
        createsPaper={!paperId}
      />
      {areRowsConfirmed ? (
        <NewPaperStep
          form={newPaperForm}
          submitLabel={importLabel}
          onBack={() => setAreRowsConfirmed(false)}
          onSubmit={newPaper => importQuestions({ newPaper })}
        />
      ) : (
        <>
          <CheckStep
            file={file}
            previewQuery={previewQuery}
            options={options}
            onChangeOptions={changeOptions}
            onChangeFile={onChangeFile}
          />
          <SkipRowsBar
            skippableCount={validCount > 0 ? invalidCount : 0}
            isSkipping={skipInvalidRows}
            onChange={setSkipInvalidRows}
          >
            {paperId ? (
              <Button
                disabled={!canContinue}
                loading={importMutation.isPending}
                onClick={() =>
                  importQuestions({ paperId }).catch(notifyProblem)
                }
              >
                {importLabel}
              </Button>
            ) : (
              <Button
                disabled={!canContinue}
                onClick={() => setAreRowsConfirmed(true)}
              >
                Continue
              </Button>
            )}
          </SkipRowsBar>
        </>
      )}
      <UnsavedChangesPrompt hasUnsavedChanges={() => !isSaved.current} />
    </>
  );
}

export function ImportWizard({ paperId }: ImportWizardProps): ReactElement {
  const [file, setFile] = useState<File | null>(null);
  if (file) {
    return (
      <FileImport
        paperId={paperId}
        file={file}
        onChangeFile={() => setFile(null)}
      />
    );
  }
  return (
    <>
      <ImportSteps activeIndex={0} createsPaper={!paperId} />
      <ChooseFileStep onChoose={setFile} />
    </>
  );
}
