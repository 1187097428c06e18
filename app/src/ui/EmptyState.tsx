import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconBadge } from './Badge';
import { Column } from './layout';
import { Text } from './Text';
import { SPACING, type Tone } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  tone?: Tone;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  return (
    <Column style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {children ? <Column style={styles.buttons}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  buttons: { alignSelf: 'stretch', marginTop: SPACING.md },
});
