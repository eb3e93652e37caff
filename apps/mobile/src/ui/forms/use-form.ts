import { listValidationIssues } from '@libreta/domain';
import { useFormik, type FormikErrors, type FormikValues } from 'formik';
import { createContext, useRef, useState, type RefObject } from 'react';
import type { Schema } from 'yup';
import { translateError } from '../../i18n';
import { playHaptic } from '../../platform/haptics';
import { goBack } from '../screens/go-back';
import { useExclusiveRunner } from '../use-exclusive-runner';

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

type InvalidInputHandler = (input: { focus: () => void }) => void;

/** Each returns false, and shows its error, while its input holds text that it cannot pass to the form as a value. */
type InputChecks = Set<() => boolean>;

export interface FormStatus {
  isDirty: boolean;
  isSubmitting: boolean;
  /** Why the last save or action failed. The draft is kept. */
  error: unknown;
  /** True once the form has saved or was discarded, so that leaving it no longer asks. */
  isCompleteRef: RefObject<boolean>;
  /** Changes with each refused submission, and focuses the first input that it is then called with. */
  onInvalidInput?: InvalidInputHandler;
  inputChecks: InputChecks;
  submit: () => void;
  /** Runs another action that ends the form, such as deleting. It resolves to false when the user backs out. */
  completeWith: (action: () => Promise<unknown>) => void;
}

export interface Form<Values> extends FormStatus {
  values: Values;
  setValues: (changedValues: Partial<Values>) => void;
  /** Shows the errors of an invalid form, and returns whether it is valid. */
  validateForm: () => boolean;
  getFieldProps: <Name extends keyof Values & string>(name: Name) => FieldProps<Values[Name]>;
}

interface FormOptions<Values> {
  initialValues: Values;
  /** Built from the record's domain schema. A function selects the schema for the current values. */
  schema: Schema | ((values: Values) => Schema);
  /** Resolving to false keeps the form open, as when the user cancels a question. */
  onSubmit: (values: Values) => Promise<unknown>;
  /** Runs after a successful save; by default it returns to the previous screen. */
  onComplete?: () => void;
}

/** A local save ends within this time, without a render for its spinner. */
const SPINNER_DELAY_MS = 150;

/** Lets Enter in a field submit the form around it. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);

/** Lets an input that shows an error ask for the focus, which also scrolls it into view. */
export const InvalidInputContext = createContext<InvalidInputHandler | undefined>(undefined);

export const InputChecksContext = createContext<InputChecks | undefined>(undefined);

function createInvalidInputHandler(): InvalidInputHandler {
  let hasFocused = false;
  return (input) => {
    if (!hasFocused) input.focus();
    hasFocused = true;
  };
}

export function useForm<Values extends FormikValues>({
  initialValues,
  schema,
  onSubmit,
  onComplete = goBack,
}: FormOptions<Values>): Form<Values> {
  const [error, setError] = useState<unknown>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [onInvalidInput, setOnInvalidInput] = useState<InvalidInputHandler>();
  const [inputChecks] = useState<InputChecks>(() => new Set());
  const runExclusively = useExclusiveRunner();
  const isCompleteRef = useRef(false);

  async function runFinalAction(action: () => Promise<unknown>): Promise<void> {
    if (isCompleteRef.current) return;
    setError(null);
    try {
      if ((await action()) === false) return;
      isCompleteRef.current = true;
      playHaptic('success');
      onComplete();
    } catch (actionError) {
      setError(actionError);
    }
  }
  const completeWith = (action: () => Promise<unknown>): Promise<void> => runExclusively(() => runFinalAction(action));

  function validateValues(values: Values): FormikErrors<Values> {
    const issues = listValidationIssues(typeof schema === 'function' ? schema(values) : schema, values);
    return Object.fromEntries(issues.map((issue) => [issue.path, translateError(issue)])) as FormikErrors<Values>;
  }

  function saveValues(values: Values): Promise<void> {
    return completeWith(async () => {
      const timer = setTimeout(() => setIsSubmitting(true), SPINNER_DELAY_MS);
      try {
        return await onSubmit(values);
      } finally {
        clearTimeout(timer);
        setIsSubmitting(false);
      }
    });
  }

  const formik = useFormik<Values>({ initialValues, onSubmit: saveValues, validate: validateValues });
  function validateForm(): boolean {
    if (![...inputChecks].every((checkInput) => checkInput())) return false;
    if (Object.keys(validateValues(formik.values)).length === 0) return true;
    setOnInvalidInput(() => createInvalidInputHandler());
    // Formik's own submission renders the form several times before it saves, so it is used only to show the errors.
    void formik.submitForm();
    return false;
  }
  const setValues = (changedValues: Partial<Values>): void =>
    void formik.setValues((values) => ({ ...values, ...changedValues }));

  return {
    values: formik.values,
    isDirty: formik.dirty,
    isSubmitting,
    error,
    isCompleteRef,
    onInvalidInput,
    setValues,
    inputChecks,
    validateForm,
    submit: () => void (validateForm() && saveValues(formik.values)),
    completeWith: (action) => void completeWith(action),
    getFieldProps: (name) => ({
      value: formik.values[name],
      onChange: (value) => void formik.setFieldValue(name, value),
      error: formik.submitCount > 0 ? (formik.errors[name] as string | undefined) : undefined,
    }),
  };
}
