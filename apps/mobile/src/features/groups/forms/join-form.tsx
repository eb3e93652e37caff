import { RECORD_COLORS, type JoinPreview } from '@libreta/domain';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { mixed, object } from 'yup';
import { useAccount } from '../../../state';
import { FieldError, Icon, IconTile, ListGroup, ListRow, Section, Text, useForm, type FieldProps } from '../../../ui';
import { MemberTile } from '../members';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';
import { GroupFormScreen } from './group-form-screen';

export interface Invitation {
  code: string;
  preview: JoinPreview;
}

/** Undefined is an unanswered question; null is the answer "none of these". */
const guestChoiceSchema = object({ guestMemberId: mixed().nullable().defined('guest_choice_required') });
type GuestChoice = string | null | undefined;

function GuestPicker({
  guests,
  value,
  onChange,
  error,
}: FieldProps<GuestChoice> & Pick<JoinPreview, 'guests'>): ReactNode {
  const t = useTranslate();
  const options = [
    ...guests.map((guest) => ({ id: guest.id, title: guest.name, leading: <MemberTile member={guest} /> })),
    { id: null, title: t('noneOfThese'), leading: <IconTile icon="person-add-outline" /> },
  ];
  return (
    <>
      <Section title={t('guestQuestion')}>
        <ListGroup role="radiogroup" aria-label={t('guestQuestion')}>
          {options.map(({ id, ...rowProps }) => (
            <ListRow
              key={String(id)}
              {...rowProps}
              role="radio"
              aria-checked={id === value}
              trailing={
                <Icon name={id === value ? 'radio-button-on' : 'radio-button-off'} size={24} color="brandText" />
              }
              onPress={() => onChange(id)}
            />
          ))}
        </ListGroup>
      </Section>
      <FieldError error={error} />
      <Text variant="footnote" color="textSecondary">
        {t('guestQuestionHint')}
      </Text>
    </>
  );
}

export function JoinForm({ code, preview }: Invitation): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const { id, name, currency, memberCount, guests, isMember } = preview;
  const form = useForm<{ guestMemberId: GuestChoice }>({
    schema: guestChoiceSchema,
    initialValues: { guestMemberId: guests.length > 0 ? undefined : null },
    onSubmit: (values) => sendGroupWrite(account, 'POST', '/groups/join', { ...values, code }),
    onComplete: () => router.replace(`/groups/${id}`),
  });
  if (isMember) return <Redirect href={`/groups/${id}`} />;
  return (
    <GroupFormScreen form={form} title={t('joinGroup')} submitLabel={t('joinGroup')}>
      <ListGroup>
        <ListRow
          title={name}
          subtitle={`${t('memberCount', { count: memberCount })} · ${currency}`}
          leading={<IconTile icon="people-outline" color={RECORD_COLORS.teal.light} />}
        />
      </ListGroup>
      {guests.length > 0 && <GuestPicker guests={guests} {...form.getFieldProps('guestMemberId')} />}
    </GroupFormScreen>
  );
}
