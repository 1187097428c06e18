import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { Button } from '../Button';
import { ConfirmationPage, type Confirmation } from '../ConfirmationPage';
import { Header } from '../Header';
import { Screen, ScrollContent } from '../Screen';
import { Sheet } from '../Sheet';
import { SPACING } from '../theme';
import type { LeaveGuard } from './useLeaveGuard';

interface FormScreenProps {
  title: string;
  subtitle?: string;
  guard: LeaveGuard;
  footer: ReactNode;
  /** Adds a button with `confirmLabel` at the end of the form, and its confirmation. */
  deletion?: Confirmation | null;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function FormScreen({
  title,
  subtitle,
  guard,
  footer,
  deletion,
  scrollRef,
  children,
}: FormScreenProps): ReactNode {
  const { t } = useTranslation('common');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function confirmDeletion(): unknown {
    setIsConfirmingDeletion(false);
    return deletion?.onConfirm();
  }

  return (
    <Screen header={<Header title={title} subtitle={subtitle} leading="close" />} footer={footer}>
      <ScrollContent ref={scrollRef}>
        {children}
        {deletion && (
          <Button
            label={deletion.confirmLabel}
            icon={Trash}
            tone="negativeTint"
            onPress={() => setIsConfirmingDeletion(true)}
            style={styles.deleteButton}
          />
        )}
      </ScrollContent>
      {deletion && isConfirmingDeletion && (
        <Sheet onClose={() => setIsConfirmingDeletion(false)}>
          <ConfirmationPage isDestructive icon={Trash} {...deletion} onConfirm={confirmDeletion} />
        </Sheet>
      )}
      {guard.isAsking && (
        <Sheet onClose={guard.cancelLeaving}>
          <ConfirmationPage
            isDestructive
            title={t('discard.title')}
            message={t('discard.message')}
            confirmLabel={t('discard.confirm')}
            cancelLabel={t('discard.cancel')}
            onConfirm={guard.confirmLeaving}
          />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginTop: SPACING.md } });
