import { useState, type ReactElement } from 'react';
import { PasswordField } from '../../components/backup/PasswordField';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollLayout } from '../../components/layouts/ScrollLayout';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useTranslation } from '../../hooks/useTranslation';

interface PasswordStepProps {
  fileName: string;
  failedAttemptCount: number;
  onSubmit: (password: string) => void;
  onBack: () => void;
}

export function PasswordStep({
  fileName,
  failedAttemptCount,
  onSubmit,
  onBack,
}: PasswordStepProps): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const [attemptCountAtLastEdit, setAttemptCountAtLastEdit] = useState(0);

  function editPassword(text: string): void {
    setPassword(text);
    setAttemptCountAtLastEdit(failedAttemptCount);
  }

  function submitPassword(): void {
    if (password !== '') onSubmit(password);
  }

  return (
    <ScrollLayout
      title={t('restore.title')}
      onBack={onBack}
      footer={<Button label={t('common.continue')} isDisabled={password === ''} onPress={submitPassword} />}
    >
      <RowGroup>
        <ListRow icon="lock-closed-outline" title={t('restore.passwordTitle')} subtitle={fileName} />
      </RowGroup>
      <Card>
        <PasswordField
          label={t('backup.password')}
          hint={t('restore.passwordHint')}
          value={password}
          error={failedAttemptCount > attemptCountAtLastEdit ? t('restore.wrongPassword') : null}
          autoFocus
          returnKeyType="go"
          onChangeText={editPassword}
          onSubmitEditing={submitPassword}
        />
      </Card>
    </ScrollLayout>
  );
}
