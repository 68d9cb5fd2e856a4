import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { PasswordField } from '../../components/backup/PasswordField';
import { TransferIntro } from '../../components/backup/TransferIntro';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/ChoiceRows';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { ProgressSheet } from '../../components/sheets/ProgressSheet';
import { findPasswordProblem } from '../../domain/backup/password';
import { useLongTask } from '../../hooks/useLongTask';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useTranslation } from '../../hooks/useTranslation';
import { createBackup, type BackupFile } from '../../services/backup/createBackup';
import { BackupStatusNotice } from './BackupStatusNotice';

export function BackupForm({ onCreate }: { onCreate: (file: BackupFile) => void }): ReactElement {
  const context = useServiceContext();
  const { t, describeError } = useTranslation();
  const [isProtected, setIsProtected] = useState(false);
  const [password, setPassword] = useState('');
  const [repeatedPassword, setRepeatedPassword] = useState('');
  const [isProblemShown, setIsProblemShown] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const repeatInputRef = useRef<TextInput>(null);
  const problem = isProtected ? findPasswordProblem(password, repeatedPassword) : null;

  const backup = useLongTask(
    async (control) => onCreate(await createBackup(context, isProtected ? password : null, control)),
    (error) => setErrorMessage(describeError(error)),
  );

  function submitForm(): void {
    setErrorMessage(null);
    setIsProblemShown(problem !== null);
    if (!problem) backup.run();
  }

  return (
    <ScrollLayout
      title={t('backup.title')}
      footer={
        <>
          {errorMessage && <Notice tone="danger" message={errorMessage} />}
          <Button label={t('backup.title')} icon="archive-outline" onPress={submitForm} />
        </>
      }
    >
      {/* The password fields need this space to stay above the keyboard. */}
      {!isProtected && (
        <>
          <TransferIntro
            direction="toFile"
            title={t('backup.introTitle')}
            message={t('backup.introMessage')}
          />
          <BackupStatusNotice />
        </>
      )}
      <RowGroup>
        <SwitchRow
          title={t('backup.protect')}
          subtitle={t('backup.protectHint')}
          isChecked={isProtected}
          onChange={setIsProtected}
        />
      </RowGroup>
      {isProtected && (
        <>
          <Notice tone="warning" message={t('backup.passwordWarning')} />
          <Card>
            <PasswordField
              label={t('backup.password')}
              value={password}
              error={isProblemShown && problem === 'empty' ? t('common.required') : null}
              autoFocus
              returnKeyType="next"
              submitBehavior="submit"
              onChangeText={setPassword}
              onSubmitEditing={() => repeatInputRef.current?.focus()}
            />
            <PasswordField
              ref={repeatInputRef}
              label={t('backup.repeatPassword')}
              value={repeatedPassword}
              error={isProblemShown && problem === 'mismatch' ? t('backup.passwordMismatch') : null}
              returnKeyType="done"
              onChangeText={setRepeatedPassword}
              onSubmitEditing={submitForm}
            />
          </Card>
        </>
      )}
      <ProgressSheet title={t('backup.inProgress')} task={backup} unit="percent" />
    </ScrollLayout>
  );
}
