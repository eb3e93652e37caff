import type { GroupDetail } from '@libreta/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useCommonTranslate } from '../../../i18n';
import { useAccount, useRecordId } from '../../../state';
import { Button, goBack, Notice, Text, TextField, useForm } from '../../../ui';
import { GroupFormLoader } from '../load-states';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';
import { GroupFormScreen } from './group-form-screen';
import { createGuestNameSchema } from './guest-name-schema';

interface GuestFormProps {
  group: GroupDetail;
  /** The guests that were added since the screen opened. */
  addedNames: string[];
  onAddAnother: (savedName: string) => void;
}

function GuestForm({ group, addedNames, onAddAnother }: GuestFormProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const account = useAccount();
  const id = useRecordId();
  const addsAnotherRef = useRef(false);
  const form = useForm({
    schema: createGuestNameSchema(group, id),
    initialValues: { guestName: '' },
    onSubmit: (values) => sendGroupWrite(account, 'POST', `/groups/${group.id}/members`, { ...values, id }),
    onComplete: (): void => (addsAnotherRef.current ? onAddAnother(form.values.guestName.trim()) : goBack()),
  });
  const submitForm = (addsAnother: boolean): void => {
    addsAnotherRef.current = addsAnother;
    form.submit();
  };
  const hasAddedGuests = addedNames.length > 0;
  const isFinished = hasAddedGuests && !form.isDirty;
  return (
    <GroupFormScreen
      form={{ ...form, submit: isFinished ? goBack : () => submitForm(false) }}
      title={t('addGuest')}
      submitLabel={isFinished ? tCommon('done') : undefined}
    >
      <TextField autoFocus autoCapitalize="words" label={tCommon('name')} {...form.getFieldProps('guestName')} />
      {hasAddedGuests ? (
        <Notice message={t('guestsAdded', { names: addedNames.join(', ') })} />
      ) : (
        <Text variant="footnote" color="textSecondary">
          {t('guestHint')}
        </Text>
      )}
      <Button label={t('saveAndAddAnother')} variant="secondary" onPress={() => submitForm(true)} />
    </GroupFormScreen>
  );
}

export function NewGuestScreen(): ReactNode {
  const [addedNames, setAddedNames] = useState<string[]>([]);
  return (
    <GroupFormLoader title={useTranslate()('addGuest')}>
      {(group) => (
        <GuestForm
          key={addedNames.length}
          group={group}
          addedNames={addedNames}
          onAddAnother={(savedName) => setAddedNames([...addedNames, savedName])}
        />
      )}
    </GroupFormLoader>
  );
}
