import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { Button } from '../Button';
import { type Confirmation } from '../ConfirmationPage';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { Header } from '../Header';
import { Screen, ScrollContent } from '../Screen';
import { SPACING } from '../theme';
import { DiscardSheet } from './DiscardSheet';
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
        <ConfirmationSheet
          isDestructive
          icon={Trash}
          {...deletion}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({ deleteButton: { marginTop: SPACING.md } });
