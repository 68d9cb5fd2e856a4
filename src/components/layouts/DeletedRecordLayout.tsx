import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from '../../hooks/useTranslation';
import { EmptyView } from '../states/EmptyView';
import { ScrollLayout } from './ScrollLayout';

interface DeletedRecordLayoutProps {
  title: string;
  heading: string;
  message?: string;
}

/** Replaces a screen whose certificate, batch or template has been deleted. */
export function DeletedRecordLayout({ title, heading, message }: DeletedRecordLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const backAction = { label: t('certificate.goBack'), onPress: navigation.goBack };
  return (
    <ScrollLayout title={title}>
      <EmptyView icon="trash-outline" title={heading} message={message} actions={[backAction]} />
    </ScrollLayout>
  );
}
