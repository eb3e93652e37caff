import { isAllowedLink, linkFormSchema, parseLinkAddress } from '@libreta/domain';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useCommonTranslate } from '../../../i18n';
import { Button, Column, ErrorNotice, Sheet, TextField, useForm } from '../../../ui';
import { closeSheetForm } from '../close-sheet-form';
import { useTranslate } from '../translations';

interface LinkSheetProps {
  href: string | null;
  onChange: (href: string | null) => void;
  onClose: () => void;
}

export function LinkSheet({ href, onChange, onClose }: LinkSheetProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const form = useForm({
    schema: linkFormSchema,
    initialValues: { address: href ?? '' },
    onSubmit: async ({ address }) => onChange(parseLinkAddress(address)),
    onComplete: onClose,
  });
  return (
    <Sheet isVisible title={t('link')} onClose={() => void closeSheetForm(form, onClose)}>
      <TextField
        label={t('linkAddress')}
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.getFieldProps('address')}
      />
      <ErrorNotice error={form.error} />
      <Column gap="sm">
        <Button label={tCommon('save')} onPress={form.submit} />
        {href !== null && isAllowedLink(href) && (
          <Button
            label={t('openLink')}
            variant="secondary"
            onPress={() => form.completeWith(() => Linking.openURL(href))}
          />
        )}
        {href !== null && (
          <Button
            label={t('removeLink')}
            variant="destructive"
            onPress={() => form.completeWith(async () => onChange(null))}
          />
        )}
      </Column>
    </Sheet>
  );
}
