import {
  useForm,
  type UseFormInput,
  type UseFormReturnType,
} from '@mantine/form';
import { useEffect, useState } from 'react';

export interface VersionedForm<Values> {
  form: UseFormReturnType<Values>;
  /** The saved version that the edits started from. */
  baseVersion: number;
  /** Someone else saved a newer version while this form had edits. */
  hasConflict: boolean;
  hasUnsavedChanges(): boolean;
  /** The form then has no edits, and takes the values that the server returned. */
  markSaved(values: Values): void;
  discardChanges(): void;
  /** Resolves a conflict, so that the next save replaces the newer version. */
  keepChanges(): void;
}

/** A form for a record that others may edit too. It follows their changes until it has edits of its own. */
export function useVersionedForm<Values extends object>(
  savedVersion: number,
  savedValues: Values,
  validate: UseFormInput<Values>['validate'],
): VersionedForm<Values> {
  const form = useForm<Values>({ initialValues: savedValues, validate });
  const [baseVersion, setBaseVersion] = useState(savedVersion);
  const isOutdated = savedVersion > baseVersion;

  // form.isDirty() can miss a removed or reordered list item.
  function hasUnsavedChanges(): boolean {
    return (
      JSON.stringify(form.getValues()) !==
      JSON.stringify(form.getInitialValues())
    );
  }

  function keepChanges(): void {
    form.resetDirty(savedValues);
    setBaseVersion(savedVersion);
  }

  function discardChanges(): void {
    keepChanges();
    form.reset();
  }

  function markSaved(values: Values): void {
    form.resetDirty(values);
    // Edits made during the request continue from the version that it saved.
    if (hasUnsavedChanges()) {
      setBaseVersion(baseVersion + 1);
    }
  }

  useEffect(() => {
    if (isOutdated && !hasUnsavedChanges()) {
      discardChanges();
    }
  });

  return {
    form,
    baseVersion,
    hasConflict: isOutdated && hasUnsavedChanges(),
    hasUnsavedChanges,
    markSaved,
    discardChanges,
    keepChanges,
  };
}
