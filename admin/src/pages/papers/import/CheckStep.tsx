import { Box, Button, Card, Group, Loader, ThemeIcon } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { FileSpreadsheet } from 'lucide-react';
import type { ReactElement } from 'react';
import { Callout } from '../../../components/Callout';
import { CellText } from '../../../components/CellText';
import { QueryView } from '../../../components/QueryView';
import { formatNumber } from '../../../utils/formatNumber';
import { joinParts } from '../../../utils/formatText';
import { FORMAT_LABELS } from '../paperLabels';
import { ColumnMappingCard } from './ColumnMappingCard';
import { KeyConventionCard } from './KeyConventionCard';
import { MissingImagesCallout } from './MissingImagesCallout';
import { RowsCard } from './RowsCard';
import type { ImportOptions, ImportPreview } from './useImportPreview';

interface OptionsProps {
  options: ImportOptions;
  onChangeOptions(changes: ImportOptions): void;
}

function PreviewCards({
  preview,
  options,
  onChangeOptions,
}: OptionsProps & { preview: ImportPreview }): ReactElement {
  const { fileError, keyAmbiguity, keyConvention, table, missingImageNames } =
    preview;
  return (
    <>
      {fileError && !keyAmbiguity && (
        <Callout
          tone="error"
          title={
            fileError.row
              ? `Row ${fileError.row} can’t be read`
              : 'This file can’t be read yet'
          }
        >
          {fileError.message}
        </Callout>
      )}
      {table && (
        <ColumnMappingCard
          table={table}
          options={options}
          hasFileError={fileError !== null && !keyAmbiguity}
          onChange={onChangeOptions}
        />
      )}
      {(keyConvention || keyAmbiguity) && (
        <KeyConventionCard
          convention={options.keyConvention ?? keyConvention}
          ambiguity={keyAmbiguity}
          onChange={convention =>
            onChangeOptions({ keyConvention: convention })
          }
        />
      )}
      {missingImageNames.length > 0 && (
        <MissingImagesCallout
          names={missingImageNames}
          onUploaded={images =>
            onChangeOptions({ images: [...(options.images ?? []), ...images] })
          }
        />
      )}
      {preview.rows.length > 0 && <RowsCard preview={preview} />}
    </>
  );
}

interface CheckStepProps extends OptionsProps {
  file: File;
  previewQuery: UseQueryResult<ImportPreview | undefined>;
  onChangeFile(): void;
}

export function CheckStep({
  file,
  previewQuery,
  onChangeFile,
  ...optionsProps
}: CheckStepProps): ReactElement {
  const format = previewQuery.data?.format;
  return (
    <>
      <Card>
        <Group gap="sm">
          <ThemeIcon variant="light" size={40}>
            {previewQuery.isFetching ? (
              <Loader size="xs" />
            ) : (
              <FileSpreadsheet size={20} />
            )}
          </ThemeIcon>
          <Box flex="1 1 8rem" miw={0}>
            <CellText
              isBold
              primary={file.name}
              secondary={joinParts(
                format && FORMAT_LABELS[format],
                `${formatNumber(Math.ceil(file.size / 1024))} KB`,
              )}
            />
          </Box>
          <Button variant="default" onClick={onChangeFile}>
            Choose another file
          </Button>
        </Group>
      </Card>
      <QueryView query={previewQuery}>
        {preview =>
          preview && <PreviewCards preview={preview} {...optionsProps} />
        }
      </QueryView>
    </>
  );
}
