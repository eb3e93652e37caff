import type { PropsWithChildren, ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { Button, Column, confirmDiscard, ErrorNotice, FormProvider, Sheet, type FormStatus } from '../../ui';

interface FormSheetProps extends PropsWithChildren {
  form: FormStatus;
  title: string;
  /** Buttons under Save. */
  actions?: ReactNode;
  onClose: () => void;
}

/** A form in a sheet, open while mounted. Closing it with changes asks first. */
export function FormSheet({ form, title, actions, onClose, children }: FormSheetProps): ReactNode {
  const confirmAndClose = async (): Promise<void> => {
    if (!form.isDirty || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet isVisible title={title} onClose={() => void confirmAndClose()}>
      <FormProvider form={form}>{children}</FormProvider>
      <ErrorNotice error={form.error} />
      <Column gap="sm">
        <Button label={useCommonTranslate()('save')} isBusy={form.isSubmitting} onPress={form.submit} />
        {actions}
      </Column>
    </Sheet>
  );
}
