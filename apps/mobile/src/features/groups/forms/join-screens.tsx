import { joinRequestSchema, normalizeJoinCode, RECORD_COLORS, type JoinPreview } from '@libreta/domain';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { mixed, object } from 'yup';
import { useAccount, type Account } from '../../../state';
import {
  Button,
  ErrorNotice,
  FieldError,
  FormScreen,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  LoadingIndicator,
  ModalScreen,
  Section,
  Text,
  TextField,
  useForm,
  type FieldProps,
} from '../../../ui';
import { MemberTile } from '../members';
import { sendGroupWrite } from '../server-data/mutations';
import { useTranslate } from '../translations';

/** Undefined is an unanswered question; null is the answer "none of these". */
const guestChoiceSchema = object({ guestMemberId: mixed().nullable().defined('guest_choice_required') });
type GuestChoice = string | null | undefined;

function fetchJoinPreview({ api }: Account, code: string): Promise<JoinPreview> {
  return api.request('POST', '/groups/join/preview', { body: { code } });
}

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
              value={<Icon name={id === value ? 'radio-button-on' : 'radio-button-off'} size={24} color="brandText" />}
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

function JoinForm({ code, preview }: { code: string; preview: JoinPreview }): ReactNode {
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
    <FormScreen form={form} title={t('joinGroup')} submitLabel={t('joinGroup')}>
      <ListGroup>
        <ListRow
          title={name}
          subtitle={`${t('memberCount', { count: memberCount })} · ${currency}`}
          leading={<IconTile icon="people-outline" color={RECORD_COLORS.teal.light} />}
        />
      </ListGroup>
      {guests.length > 0 && <GuestPicker guests={guests} {...form.getFieldProps('guestMemberId')} />}
    </FormScreen>
  );
}

type Invitation = Parameters<typeof JoinForm>[0];

function JoinCodeForm({ onFound }: { onFound: (invitation: Invitation) => void }): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const form = useForm({
    schema: joinRequestSchema,
    initialValues: { code: '' },
    async onSubmit(values) {
      const code = normalizeJoinCode(values.code);
      onFound({ code, preview: await fetchJoinPreview(account, code) });
      return false;
    },
  });
  return (
    <FormScreen form={form} title={t('joinWithCode')} submitLabel={t('continue')}>
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('codeField')}
        {...form.getFieldProps('code')}
      />
    </FormScreen>
  );
}

export function EnterJoinCodeScreen(): ReactNode {
  const [invitation, setInvitation] = useState<Invitation>();
  return invitation ? <JoinForm {...invitation} /> : <JoinCodeForm onFound={setInvitation} />;
}

/** What an invitation link opens. */
export function JoinGroupScreen(): ReactNode {
  const t = useTranslate();
  const account = useAccount();
  const { code } = useLocalSearchParams<{ code: string }>();
  const [result, setResult] = useState<{ invitation?: Invitation; error?: unknown }>({});
  const [attemptCount, setAttemptCount] = useState(0);
  useEffect(() => {
    fetchJoinPreview(account, code).then(
      (preview) => setResult({ invitation: { code, preview } }),
      (error: unknown) => setResult({ error }),
    );
  }, [account, code, attemptCount]);

  if (result.invitation) return <JoinForm key={result.invitation.code} {...result.invitation} />;
  return (
    <ModalScreen title={t('joinGroup')}>
      {result.error ? (
        <>
          <ErrorNotice error={result.error} onRetry={() => setAttemptCount(attemptCount + 1)} />
          <Button label={t('joinWithCode')} variant="secondary" onPress={() => router.replace('/join')} />
        </>
      ) : (
        <LoadingIndicator />
      )}
    </ModalScreen>
  );
}
