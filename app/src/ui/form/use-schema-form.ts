import { zodResolver } from '@hookform/resolvers/zod';
import { createRejection, translateError } from '@volunteer/core/errors';
import type { Translator } from '@volunteer/core/messages/translator';
import { describeIssue } from '@volunteer/core/schemas/issues';
import { useRef } from 'react';
import { get, useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import { config as configureZod, type core, type ZodType } from 'zod';
import { getErrorMessage, isCodedError } from '../../i18n/error-message';
import { useI18n } from '../../i18n/use-i18n';
import { throwIfFailed } from '../use-action';
import { waitForPaint } from '../wait-for-paint';

// By default zod compiles schemas with `new Function`, which the Content Security Policy forbids.
configureZod({ jitless: true });

function translateIssue(t: Translator, issue: core.$ZodRawIssue): string {
  const isMissing = issue.code !== 'custom' && (issue.input ?? '') === '';
  if (!isMissing) return translateError(t, describeIssue(issue));
  const isChoice = issue.code === 'invalid_value' && issue.values.length > 1;
  return translateError(t, createRejection(isChoice ? 'choice_required' : 'required'));
}

/** react-hook-form's `useForm`, validated by the `schema` that the server's route also uses. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const { t } = useI18n();
  const resolver = zodResolver(schema, { error: (issue) => translateIssue(t, issue) });
  const form = useForm<Input, unknown, Output>({ defaultValues, resolver });
  const isSubmittingRef = useRef(false);

  function showSubmitError(error: unknown) {
    const message = getErrorMessage(t, error);
    if (isCodedError(error) && error.field && get(form.getValues(), error.field) !== undefined) {
      form.setError(error.field as Path<Input>, { type: error.code, message }, { shouldFocus: true });
    } else {
      form.setError('root', { message });
    }
  }

  /** Returns a press handler that validates, calls `onValid`, and shows its failure. */
  function createSubmitHandler(onValid: (values: Output) => unknown): () => Promise<void> {
    const submit = form.handleSubmit(async (values) => throwIfFailed(await onValid(values)));
    return async () => {
      // Enter in a field still submits while the button is busy.
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      // The button shows that it is busy before validation, which loads modules and renders every field.
      await waitForPaint();
      await submit().catch(showSubmitError);
      isSubmittingRef.current = false;
    };
  }

  return { ...form, createSubmitHandler };
}
