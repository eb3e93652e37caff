import { joinRequestSchema, normalizeJoinCode, type JoinPreview } from '@libreta/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccount, type Account } from '../../../state';
import { Button, ErrorNotice, LoadingIndicator, ModalScreen, TextField, useForm } from '../../../ui';
import { useTranslate } from '../translations';
import { GroupFormScreen } from './group-form-screen';
import { JoinForm, type Invitation } from './join-form';

function fetchJoinPreview({ api }: Account, code: string): Promise<JoinPreview> {
  return api.request('POST', '/groups/join/preview', { body: { code } });
}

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
    <GroupFormScreen form={form} title={t('joinWithCode')} submitLabel={t('continue')}>
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('codeField')}
        {...form.getFieldProps('code')}
      />
    </GroupFormScreen>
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
