import { toNestErrors } from '@hookform/resolvers';
import { createRejection, translateError } from '@volunteer/core/errors';
import type { Translator } from '@volunteer/core/messages/translator';
import { describeIssue } from '@volunteer/core/schemas/issues';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldValues,
  type Path,
  type Resolver,
} from 'react-hook-form';
import { config as configureZod, type ZodType } from 'zod';
import { getErrorMessage, isCodedError } from '../../i18n/error-message';
import { useI18n } from '../../i18n/use-i18n';
import { throwIfFailed } from '../use-action';

// By default zod compiles schemas with `new Function`, which the Content Security Policy forbids.
configureZod({ jitless: true });

// zodResolver keeps only zod's English message, so it cannot supply the code and params to translate.
function createResolver<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  t: Translator,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      const path = issue.path.join('.');
      const value: unknown = get(values, path);
      const isMissing = issue.code !== 'custom' && (value ?? '') === '';
      const error = isMissing ? createRejection('required') : describeIssue(issue);
      errors[path || 'root'] ??= { type: error.code, message: translateError(t, error) };
    }
    return { values: {}, errors: toNestErrors(errors, options) };
  };
}

/** react-hook-form's `useForm`, validated by the `schema` that the server's route also uses. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const { t } = useI18n();
  const form = useForm<Input, unknown, Output>({ defaultValues, resolver: createResolver(schema, t) });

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
    return () => submit().catch(showSubmitError);
  }

  return { ...form, createSubmitHandler };
}
