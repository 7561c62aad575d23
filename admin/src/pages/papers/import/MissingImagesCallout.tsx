import { Button, FileButton, Text } from '@mantine/core';
import { useRef, useState, type ReactElement } from 'react';
import { getProblemMessage } from '../../../api/problemMessages';
import { Callout } from '../../../components/Callout';
import { formatCount } from '../../../utils/formatNumber';
import { IMAGE_TYPES, useUploadImage } from '../fileUploads';
import type { ImportOptions } from './useImportPreview';

type NamedImages = NonNullable<ImportOptions['images']>;

interface MissingImagesCalloutProps {
  names: string[];
  onUploaded(images: NamedImages): void;
}

export function MissingImagesCallout({
  names,
  onUploaded,
}: MissingImagesCalloutProps): ReactElement {
  const uploadImage = useUploadImage();
  const [isUploading, setIsUploading] = useState(false);
  const [failureMessages, setFailureMessages] = useState<string[]>([]);
  const resetFileInput = useRef<() => void>(null);

  async function uploadImages(files: File[]): Promise<void> {
    setIsUploading(true);
    const images: NamedImages = [];
    const messages: string[] = [];
    for (const file of files) {
      try {
        images.push({ fileName: file.name, id: (await uploadImage(file)).id });
      } catch (error) {
        messages.push(`${file.name}: ${getProblemMessage(error)}`);
      }
    }
    resetFileInput.current?.();
    setIsUploading(false);
    setFailureMessages(messages);
    onUploaded(images);
  }

  return (
    <Callout
      tone="warning"
      title={`${formatCount(names.length, 'image')} to upload`}
    >
      <Text lineClamp={3}>{names.join(', ')}</Text>
      {failureMessages.map(message => (
        <Text key={message} c="red">
          {message}
        </Text>
      ))}
      <FileButton
        multiple
        accept={IMAGE_TYPES}
        resetRef={resetFileInput}
        onChange={uploadImages}
      >
        {({ onClick }) => (
          <Button
            variant="default"
            size="xs"
            mt="xs"
            loading={isUploading}
            onClick={onClick}
          >
            Choose images
          </Button>
        )}
      </FileButton>
    </Callout>
  );
}
