import { isAllowedLink, linkFormSchema, parseLinkAddress } from '@libreta/domain';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button, TextField, useForm } from '../../../ui';
import { FormSheet } from '../form-sheet';
import { useTranslate } from '../translations';

interface LinkSheetProps {
  href: string | null;
  onChange: (href: string | null) => void;
  onClose: () => void;
}

export function LinkSheet({ href, onChange, onClose }: LinkSheetProps): ReactNode {
  const t = useTranslate();
  const form = useForm({
    schema: linkFormSchema,
    initialValues: { address: href ?? '' },
    onSubmit: async ({ address }) => onChange(parseLinkAddress(address)),
    onComplete: onClose,
  });
  const actions = href !== null && (
    <>
      {isAllowedLink(href) && (
        <Button
          label={t('openLink')}
          variant="secondary"
          onPress={() => form.completeWith(() => Linking.openURL(href))}
        />
      )}
      <Button
        label={t('removeLink')}
        variant="destructive"
        onPress={() => form.completeWith(async () => onChange(null))}
      />
    </>
  );
  return (
    <FormSheet form={form} title={t('link')} actions={actions} onClose={onClose}>
      <TextField
        label={t('linkAddress')}
        autoFocus
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.getFieldProps('address')}
      />
    </FormSheet>
  );
}
