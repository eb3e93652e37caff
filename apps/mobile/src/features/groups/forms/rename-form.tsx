import { groupNameSchema, type GroupDetail } from '@libreta/domain';
import type { ReactNode } from 'react';
import { useCommonTranslate } from '../../../i18n';
import { useAccount } from '../../../state';
import { TextField, useForm } from '../../../ui';
import { GroupFormLoader } from '../load-states';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';
import { GroupFormScreen } from './group-form-screen';

function RenameForm({ group }: { group: GroupDetail }): ReactNode {
  const account = useAccount();
  const form = useForm({
    schema: groupNameSchema,
    initialValues: { name: group.name },
    onSubmit: (values) => sendGroupWrite(account, 'PATCH', `/groups/${group.id}`, values),
  });
  return (
    <GroupFormScreen form={form} title={useTranslate()('rename')}>
      <TextField autoFocus label={useCommonTranslate()('name')} {...form.getFieldProps('name')} />
    </GroupFormScreen>
  );
}

export function RenameGroupScreen(): ReactNode {
  return <GroupFormLoader title={useTranslate()('rename')}>{(group) => <RenameForm group={group} />}</GroupFormLoader>;
}
