import { createTaskDraft, listValidationIssues, taskDraftSchema, type CalendarDate } from '@libreta/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { translateError, useCommonTranslate } from '../../i18n';
import { playHaptic } from '../../platform/haptics';
import { useAccount } from '../../state';
import { writeRecords } from '../../sync';
import {
  Column,
  CONTROL_HEIGHT,
  defineStyles,
  FieldError,
  Icon,
  PlainInput,
  RADII,
  Row,
  SPACING,
  TextButton,
} from '../../ui';
import { saveTask } from './mutations';
import { useTranslate } from './translations';

interface QuickAddFieldProps {
  date: CalendarDate;
  initialTitle: string;
  /** Receives the unsubmitted text, so that choosing a day in Calendar does not lose it. */
  onUnmount: (title: string) => void;
}

/** Adds a task on `date` from its title, and keeps the focus for the next one. */
export function QuickAddField({ date, initialTitle, onUnmount }: QuickAddFieldProps): ReactNode {
  const t = useTranslate();
  const tCommon = useCommonTranslate();
  const styles = useStyles();
  const account = useAccount();
  const [title, setTitle] = useState(initialTitle);
  const [error, setError] = useState<unknown>(null);
  // Each text has one id, so that submitting it twice writes one task.
  const idRef = useRef<string | null>(null);
  const reportTitle = useEffectEvent(() => onUnmount(title));
  useEffect(() => () => reportTitle(), []);

  const changeTitle = (text: string): void => {
    idRef.current = null;
    setTitle(text);
    setError(null);
  };
  const addTask = async (): Promise<void> => {
    if (title.trim() === '') return;
    const draft = { ...createTaskDraft(date), title };
    const [issue] = listValidationIssues(taskDraftSchema, draft);
    if (issue) return setError(issue);
    const id = (idRef.current ??= randomUUID());
    // Cleared before the write, because clearing after it would erase the start of the next title.
    setTitle('');
    setError(null);
    try {
      await writeRecords(account, (writer) => saveTask(writer, id, draft));
      playHaptic('success');
    } catch (writeError) {
      setTitle((nextTitle) => `${title} ${nextTitle}`.trim());
      setError(writeError);
    }
  };

  const errorText = error ? translateError(error) : undefined;
  return (
    <Column gap="xs">
      <Row style={styles.box}>
        <PlainInput
          label={t('quickAdd')}
          placeholder={t('quickAdd')}
          value={title}
          error={errorText}
          enterKeyHint="done"
          // react-native-web does not implement its replacement, `submitBehavior`.
          blurOnSubmit={false}
          style={styles.input}
          onChange={changeTitle}
          onSubmitEditing={addTask}
        />
        <Row style={styles.icon}>
          <Icon name="add" size={24} color="brandText" />
        </Row>
        {title.trim() !== '' && <TextButton label={tCommon('add')} containerStyle={styles.button} onPress={addTask} />}
      </Row>
      <FieldError error={errorText} />
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  box: { borderRadius: RADII.list, backgroundColor: colors.surface },
  input: { flex: 1, minHeight: CONTROL_HEIGHT, paddingLeft: 56, paddingRight: SPACING.md, borderRadius: RADII.list },
  icon: { position: 'absolute', left: 18, pointerEvents: 'none' },
  button: { marginHorizontal: SPACING.sm },
}));
