import { use, useEffect, useState, type ReactNode } from 'react';
import { InvalidInputContext, OptionSheet, SelectRow, type FieldProps } from '../../../ui';
import { useTranslate } from './translations';

interface OwnMemberRowProps extends FieldProps<number | null | undefined> {
  memberNames: string[];
}

/** A row cannot take the focus on a phone, so as the form's first invalid field it opens its options. */
export function OwnMemberRow({ memberNames, error, ...fieldProps }: OwnMemberRowProps): ReactNode {
  const t = useTranslate();
  const onInvalidInput = use(InvalidInputContext);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    if (error) onInvalidInput?.({ focus: () => setIsOpen(true) });
  }, [error, onInvalidInput]);
  const options = [...memberNames.map((label, value) => ({ label, value })), { label: t('noMember'), value: null }];
  return (
    <>
      <SelectRow {...fieldProps} icon="person-outline" label={t('ownMember')} options={options} error={error} />
      <OptionSheet
        {...fieldProps}
        title={t('ownMember')}
        options={options}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
