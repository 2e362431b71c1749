import {
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';

import { ApiError } from '../domain/apiError';
import { translateError } from '../i18n/errorMessages';

interface ApiFormOptions<Input, Output> {
  schema: z.ZodType<Output, z.ZodTypeDef, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  onSubmit: (values: Output) => Promise<unknown>;
}

export interface ApiForm<Input extends FieldValues, Output> extends Pick<
  UseFormReturn<Input, unknown, Output>,
  'control' | 'getValues' | 'setFocus'
> {
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
  submitForm: () => void;
}

/** A form validated by `schema`, which shows each API error beside the field that caused it. */
export function useApiForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: ApiFormOptions<Input, Output>): ApiForm<Input, Output> {
  const { t } = useTranslation();
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm<
    Input,
    unknown,
    Output
  >({ resolver: createResolver(schema), defaultValues });
  const { isSubmitting, errors } = formState;

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldErrors = Object.entries(getFieldErrorCodes(error)).filter(
        ([name]) => name in values,
      );
      for (const [name, [code]] of fieldErrors) setError(name as Path<Input>, { message: code });
      if (fieldErrors.length === 0) setError('root', { message: translateError(t, error) });
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void handleSubmit(submitValues)();
  }

  return {
    control,
    getValues,
    setFocus,
    isSubmitting,
    errorMessage: errors.root?.message,
    submitForm,
  };
}

/** Replaces @hookform/resolvers, which makes Metro bundle a second copy of react-hook-form. */
function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, z.ZodTypeDef, Input>,
): Resolver<Input, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors = result.error.issues.map(({ path, code, message }) => [
      path[0],
      { type: code, message },
    ]);
    return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Input> };
  };
}

function getFieldErrorCodes(error: unknown): Record<string, string[]> {
  if (!(error instanceof ApiError)) return {};
  if (error.code === 'invalid_credentials') return { password: [error.code] };
  if (error.code === 'invalid_code') return { code: [error.code] };
  return error.fields;
}
