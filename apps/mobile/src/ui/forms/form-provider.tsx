import type { PropsWithChildren, ReactNode } from 'react';
import { InputChecksContext, InvalidInputContext, SubmitContext, type FormStatus } from './use-form';

interface FormProviderProps extends PropsWithChildren {
  form: FormStatus;
  submitsOnEnter?: boolean;
}

/** Connects the inputs among `children` to `form`. */
export function FormProvider({ form, submitsOnEnter = true, children }: FormProviderProps): ReactNode {
  return (
    <SubmitContext value={submitsOnEnter ? form.submit : undefined}>
      <InvalidInputContext value={form.onInvalidInput}>
        <InputChecksContext value={form.inputChecks}>{children}</InputChecksContext>
      </InvalidInputContext>
    </SubmitContext>
  );
}
