import { ApiError, check } from '@safety/contract';
import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
  useForm as useHookForm,
  useWatch,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { z } from 'zod';
import { Notice, useErrorText, useOverlays, useProblemText, type InputBinding } from '../ui';
import { Revealed } from '../ui/inputs/field';
import { IncomingFiles } from './files/incoming-files';
import { useStrings } from './strings';

interface FormOptions<Values, Output> {
  /** The contract's schema, so that the form and the server judge alike. */
  schema: z.ZodType<Output>;
  /** In the order of the fields on screen. */
  initial: Values;
  save: (values: Output) => Promise<unknown>;
  /** Words for an error, where the usual ones would not do. */
  explain?: (error: unknown) => string | undefined;
}

/** What the screen or dialog around a form's fields needs. */
export interface FormStatus {
  submit: () => Promise<void>;
  submitting: boolean;
  /** Leaving now would lose something. */
  unsaved: boolean;
  /** Why saving failed, if no field is to blame. */
  notice: ReactNode;
}

interface Form<Values> extends FormStatus {
  values: Values;
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => InputBinding<Values[Name]> & { host: IncomingFiles };
  /** Goes back to the initial values, with no errors. */
  reset: () => void;
}

/** A form may be closed or covered while it is saving. Returns a function that then tells of a failure. */
function useLateFailure(): (reason: string) => void {
  const t = useStrings();
  const { toast } = useOverlays();
  const navigation = useNavigation();
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);
  return (reason) => {
    if (!isOpen.current || !navigation.isFocused()) toast(t('lateFailure', { reason }), 'danger');
  };
}

export function useForm<Values extends FieldValues, Output>({
  schema,
  initial,
  save,
  explain,
}: FormOptions<Values, Output>): Form<Values> {
  const problemText = useProblemText();
  const errorText = useErrorText();
  const tellIfUnseen = useLateFailure();
  const { control, formState, handleSubmit, reset, setError, setValue } = useHookForm<
    Values,
    unknown,
    Output
  >({
    defaultValues: initial as DefaultValues<Values>,
    resolver(values) {
      const { value, problems } = check(schema, values);
      if (!problems) return { values: value, errors: {} };
      const errors = Object.entries(problems).map(([path, problem]) => [
        path.split('.')[0],
        { type: 'schema', message: problemText(problem) },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Values> };
    },
  });
  const values = useWatch({ control }) as Values;
  const { errors, isDirty, isSubmitting, isSubmitSuccessful } = formState;
  const [incoming] = useState(() => new IncomingFiles());
  const [attention, setAttention] = useState({ name: '', count: 0 });

  function pointAtFirst(faults: object): boolean {
    const name = Object.keys(initial).find((candidate) => candidate in faults);
    if (name) setAttention(({ count }) => ({ name, count: count + 1 }));
    return name !== undefined;
  }

  const submit = handleSubmit(async (output) => {
    try {
      await save(output);
    } catch (error) {
      const fields = (error instanceof ApiError && error.fields) || {};
      const reason = explain?.(error) ?? errorText(error);
      tellIfUnseen(reason);
      if (!pointAtFirst(fields)) return setError('root', { message: reason });
      for (const [name, message] of Object.entries(fields))
        setError(name as Path<Values>, { message });
    }
  }, pointAtFirst);

  return {
    values,
    field: (name) => ({
      value: values[name],
      onChange: (value) =>
        setValue(name as string as Path<Values>, value as PathValue<Values, Path<Values>>, {
          shouldDirty: true,
          shouldValidate: name in errors,
        }),
      error: errors[name]?.message as string | undefined,
      host: incoming,
      attention: attention.name === name ? attention.count : 0,
    }),
    async submit() {
      if (!isSubmitting && (await incoming.allArrive())) await submit();
    },
    reset: () => reset(),
    submitting: isSubmitting,
    unsaved: isDirty && !isSubmitting && !isSubmitSuccessful,
    notice: errors.root?.message ? (
      <Revealed on={errors.root.message}>
        <Notice tone="danger" message={errors.root.message} />
      </Revealed>
    ) : null,
  };
}
