import {
  Autocomplete,
  Button,
  Group,
  Input,
  NativeSelect,
  Radio,
  SimpleGrid,
  Stack,
  Text,
  Textarea,
  type TextareaProps,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { Plus, X } from 'lucide-react';
import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { getOptionLetter, OPTION_LETTERS } from '../../../utils/optionLetters';
import { IconAction } from '../IconAction';
import {
  AttachedImageFields,
  ImageUploadButton,
  type ImageFieldProps,
} from './imageFields';
import { removeOption, type QuestionValues } from './questionValues';

const MIN_OPTION_COUNT = 2;

const SKILL_OPTIONS = [
  { value: '', label: 'Not set' },
  { value: 'recall', label: 'Recall' },
  { value: 'application', label: 'Application' },
  { value: 'reasoning', label: 'Reasoning' },
];

interface FieldProps {
  form: UseFormReturnType<QuestionValues>;
  texProblems: Schemas['QuestionPreview']['problems'];
}

function TexField({
  form,
  texProblems,
  path,
  ...props
}: FieldProps & Omit<TextareaProps, 'form'> & { path: string }): ReactElement {
  return (
    <Textarea
      autosize
      maxLength={4000}
      styles={{ input: { fontFamily: 'Poppins' } }}
      {...props}
      {...form.getInputProps(path)}
      error={
        form.errors[path] ??
        texProblems.find(({ field }) => field === path)?.message
      }
    />
  );
}

function OptionFields({
  index,
  ...fieldProps
}: FieldProps & { index: number }): ReactElement {
  const { form } = fieldProps;
  const letter = getOptionLetter(index);
  const imageProps: ImageFieldProps = {
    form,
    path: `optionImages.${index}`,
    image: form.values.optionImages[index],
    ownerLabel: `option ${letter}`,
  };
  return (
    <Group gap="xs" wrap="nowrap" align="flex-start">
      <Radio
        mt={8}
        color="green"
        name="correctIndex"
        data-path="correctIndex"
        aria-label={`Option ${letter} is correct`}
        checked={form.values.correctIndex === index}
        onChange={() => form.setFieldValue('correctIndex', index)}
      />
      <Stack gap={0} flex={1} miw={0}>
        <Group gap={2} wrap="nowrap" align="flex-start">
          <TexField
            {...fieldProps}
            path={`options.${index}`}
            aria-label={`Option ${letter}`}
            leftSection={<Text fw={700}>{letter}</Text>}
            maxLength={500}
            flex={1}
            miw={0}
          />
          <ImageUploadButton {...imageProps} />
          <IconAction
            icon={X}
            label={`Remove option ${letter}`}
            disabled={form.values.options.length <= MIN_OPTION_COUNT}
            onClick={() => form.setValues(removeOption(form.values, index))}
          />
        </Group>
        <AttachedImageFields {...imageProps} />
      </Stack>
    </Group>
  );
}

function OptionList(fieldProps: FieldProps): ReactElement {
  const { form } = fieldProps;
  const { options, optionImages } = form.values;
  return (
    <Stack gap="xs" role="group" aria-label="Options">
      <Group gap="xs">
        <Input.Label labelElement="div" mb={0}>
          Options
        </Input.Label>
        <Text size="xs" c="dimmed">
          The circle marks the correct one
        </Text>
      </Group>
      {options.map((_, index) => (
        <OptionFields key={index} index={index} {...fieldProps} />
      ))}
      {form.errors.correctIndex && (
        <Text role="alert" size="xs" c="red">
          {form.errors.correctIndex}
        </Text>
      )}
      {options.length < OPTION_LETTERS.length && (
        <Button
          variant="subtle"
          color="gray"
          size="xs"
          mr="auto"
          leftSection={<Plus size={14} />}
          onClick={() =>
            form.setValues({
              options: [...options, ''],
              optionImages: [...optionImages, null],
            })
          }
        >
          Add option
        </Button>
      )}
    </Stack>
  );
}

export function QuestionFields({
  topics,
  ...fieldProps
}: FieldProps & { topics: string[] }): ReactElement {
  const { form } = fieldProps;
  const imageProps: ImageFieldProps = {
    form,
    path: 'image',
    image: form.values.image,
    ownerLabel: 'the question',
  };
  return (
    <>
      <div>
        <Group gap={2} wrap="nowrap" align="center">
          <TexField
            {...fieldProps}
            path="text"
            label="Question"
            description={
              <>
                Put TeX between $ signs:{' '}
                <Text span inherit display="inline-block">
                  {'$\\frac{1}{2}$, $x^2$'}
                </Text>
              </>
            }
            minRows={3}
            flex={1}
            miw={0}
          />
          <ImageUploadButton {...imageProps} />
        </Group>
        <AttachedImageFields {...imageProps} />
      </div>
      <OptionList {...fieldProps} />
      <TexField
        {...fieldProps}
        path="explanation"
        label="Explanation"
        minRows={2}
      />
      <SimpleGrid minColWidth={150} autoFlow="auto-fit" spacing="sm">
        <Autocomplete
          label="Topic"
          data={topics}
          maxLength={80}
          {...form.getInputProps('topic')}
        />
        <NativeSelect
          label="Skill"
          data={SKILL_OPTIONS}
          {...form.getInputProps('skill')}
        />
      </SimpleGrid>
    </>
  );
}
