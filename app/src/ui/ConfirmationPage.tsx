import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from './Badge';
import { Button } from './Button';
import { SheetPage, useCloseSheet } from './Sheet';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  /** For a destructive action, this names what is lost. */
  message: string;
  confirmLabel: string;
  onConfirm: () => unknown;
  cancelLabel?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
}

/** The content of a `Sheet` that asks before an action. */
export function ConfirmationPage({
  title,
  message,
  confirmLabel,
  onConfirm,
  cancelLabel,
  icon = TriangleAlert,
  isDestructive,
}: Confirmation): ReactNode {
  const { t } = useTranslation('common');
  const closeSheet = useCloseSheet();
  return (
    <SheetPage
      title={title}
      leading={
        <IconBadge icon={icon} size={42} tone={isDestructive ? 'negativeTint' : 'primaryTint'} />
      }
      footer={
        <>
          <Button
            label={confirmLabel}
            tone={isDestructive ? 'negative' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('cancel')} tone="neutral" onPress={closeSheet} />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
    </SheetPage>
  );
}
