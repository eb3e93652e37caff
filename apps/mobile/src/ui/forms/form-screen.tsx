import type { PropsWithChildren, ReactNode } from 'react';
import { useCommonTranslate } from '../../i18n';
import { Button } from '../basics/buttons';
import { MissingState } from '../feedback/empty-state';
import { ErrorNotice } from '../feedback/notice';
import { QueryView, useIsLoadingSlow, type LoadState } from '../feedback/query-view';
import { useFontScale } from '../theme/font-scale';
import { useFirstResult } from '../use-first-result';
import { FormProvider } from './form-provider';
import { ModalScreen } from './modal-screen';
import { useDiscardConfirmation } from './use-discard-confirmation';
import type { FormStatus } from './use-form';

/** Above this scale a notice in the footer would leave the fields no room, so it scrolls with them. */
const MAX_FOOTER_NOTICE_FONT_SCALE = 1.3;

interface FormScreenProps extends PropsWithChildren {
  form: FormStatus;
  title: string;
  submitLabel?: string;
  /** Stays in view above the submit button. */
  notice?: ReactNode;
  /** Adds a delete button. It confirms by itself and resolves to false when the user cancels. */
  onDelete?: () => Promise<unknown>;
}

export function FormScreen({ form, title, submitLabel, notice, onDelete, children }: FormScreenProps): ReactNode {
  const t = useCommonTranslate();
  useDiscardConfirmation(form);
  const isNoticeInFooter = useFontScale() <= MAX_FOOTER_NOTICE_FONT_SCALE;
  const footer = (
    <>
      {form.error ? <ErrorNotice error={form.error} /> : isNoticeInFooter && notice}
      <Button label={submitLabel ?? t('save')} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <ModalScreen title={title} footer={footer}>
      <FormProvider form={form}>{children}</FormProvider>
      {!isNoticeInFooter && notice}
      {onDelete && <Button label={t('delete')} variant="destructive" onPress={() => form.completeWith(onDelete)} />}
    </ModalScreen>
  );
}

interface FormLoaderProps<Data> {
  title: string;
  query: LoadState<Data | null> & { isFetching: boolean };
  children: (data: Data) => ReactNode;
}

/** Loads what a form edits, once: a later change or deletion by another device never takes the draft away. */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  const loadedData = useFirstResult(query);
  const isLoadingSlow = useIsLoadingSlow(!loadedData);
  if (loadedData) return children(loadedData);
  // An empty dialog would flash before the form.
  if (!isLoadingSlow) return null;
  return (
    <ModalScreen title={title}>
      <QueryView query={query}>{() => !query.isFetching && <MissingState />}</QueryView>
    </ModalScreen>
  );
}
