import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../IconButton';
import { TextField, type TextFieldProps } from '../TextField';

export function PasswordField(fieldProps: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'backup.hidePassword' : 'backup.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
