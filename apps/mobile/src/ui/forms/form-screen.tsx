import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCommonTranslate } from '../../i18n';
import { Button, IconButton } from '../basics/buttons';
import { Column } from '../basics/stack';
import { MissingState } from '../feedback/empty-state';
import { ErrorNotice } from '../feedback/notice';
import { QueryView, type LoadState } from '../feedback/query-view';
import { goBack, HeaderBar, usePageTitle } from '../screens/screen';
import { SPACING } from '../theme/tokens';
import { FormFrame } from './form-frame';
import { useDiscardConfirmation } from './use-discard-confirmation';
import { SubmitContext, type FormStatus } from './use-form';

interface ModalScreenProps extends PropsWithChildren {
  title: string;
  /** Follows the content, and stays in view above the keyboard when the content scrolls. */
  footer?: ReactNode;
}

/** The frame of every route under `app/(forms)`. */
export function ModalScreen({ title, footer, children }: ModalScreenProps): ReactNode {
  const t = useCommonTranslate();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  usePageTitle(title);
  return (
    <FormFrame title={title} onClose={goBack}>
      <HeaderBar title={title} leading={<IconButton icon="close" label={t('close')} onPress={goBack} />} />
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scrollView} contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      <Column gap="sm" style={[styles.footer, { paddingBottom }]}>
        {footer}
      </Column>
    </FormFrame>
  );
}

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
  const footer = (
    <>
      {form.error ? <ErrorNotice error={form.error} /> : notice}
      <Button label={submitLabel ?? t('save')} isBusy={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <ModalScreen title={title} footer={footer}>
      <SubmitContext value={form.submit}>{children}</SubmitContext>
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
  const [loadedData, setLoadedData] = useState<Data | null>(null);
  if (loadedData) return children(loadedData);
  if (query.data && !query.isFetching) setLoadedData(query.data);
  return (
    <ModalScreen title={title}>
      <QueryView query={query}>{() => !query.isFetching && <MissingState />}</QueryView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
});
