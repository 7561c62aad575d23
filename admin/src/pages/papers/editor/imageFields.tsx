import { Box, FileButton, Group, Textarea } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { ImageOff, ImagePlus } from 'lucide-react';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { Schemas } from '../../../api/types';
import { notifyProblem } from '../../../utils/notify';
import { IconAction } from '../IconAction';
import { IMAGE_TYPES, useUploadImage } from '../fileUploads';
import { QuestionImage } from '../preview/QuestionImage';
import type { QuestionValues } from './questionValues';

export interface ImageFieldProps {
  form: UseFormReturnType<QuestionValues>;
  path: 'image' | `optionImages.${number}`;
  image: Schemas['AttachedImage'] | null | undefined;
  /** "the question" or "option A". */
  ownerLabel: string;
}

export function ImageUploadButton({
  form,
  path,
  image,
  ownerLabel,
}: ImageFieldProps): ReactElement {
  const uploadImage = useUploadImage();
  const [isUploading, setIsUploading] = useState(false);
  const resetFileInput = useRef<() => void>(null);

  async function attachImage(file: File): Promise<void> {
    setIsUploading(true);
    try {
      form.setFieldValue(path, {
        ...(await uploadImage(file)),
        description: image?.description ?? '',
      });
    } catch (error) {
      notifyProblem(error);
    }
    resetFileInput.current?.();
    setIsUploading(false);
  }

  return (
    <FileButton
      accept={IMAGE_TYPES}
      resetRef={resetFileInput}
      onChange={file => file && attachImage(file)}
    >
      {({ onClick }) => (
        <IconAction
          icon={ImagePlus}
          label={
            image
              ? `Replace the image of ${ownerLabel}`
              : `Add an image to ${ownerLabel}`
          }
          loading={isUploading}
          onClick={onClick}
        />
      )}
    </FileButton>
  );
}

export function AttachedImageFields({
  form,
  path,
  image,
  ownerLabel,
}: ImageFieldProps): ReactNode {
  return (
    image && (
      <Group gap="xs" wrap="nowrap" align="flex-start" mt={6}>
        <Box w={{ base: 56, xs: 84 }}>
          <QuestionImage image={image} maxHeight={58} />
        </Box>
        <Textarea
          aria-label={`Description of the image of ${ownerLabel}`}
          placeholder="Describe the image, without giving the answer"
          flex={1}
          autosize
          minRows={2}
          maxLength={600}
          {...form.getInputProps(`${path}.description`)}
        />
        <IconAction
          icon={ImageOff}
          label={`Remove the image of ${ownerLabel}`}
          onClick={() => form.setFieldValue(path, null)}
        />
      </Group>
    )
  );
}
