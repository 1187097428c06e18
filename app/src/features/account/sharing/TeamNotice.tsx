import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { LostAccessCard } from './LostAccessCard';
import { RejectedRecordsNotice } from './RejectedRecordsNotice';
import { useTeamSharing } from './useTeamSharing';

/** Shows lost access, rejected records and duplicate numbers. Without any, it renders nothing. */
export function TeamNotice({
  teamId,
  onLostAccessPress,
  onDuplicateNumbersPress,
  style,
}: {
  teamId: string;
  /** Replaces the lost-access card with a one-line notice that calls this. */
  onLostAccessPress?: () => void;
  /** Duplicate numbers are shown only when this is given. */
  onDuplicateNumbersPress?: () => void;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { t } = useTranslation('sync');
  const { data: sharing } = useTeamSharing(teamId);
  if (!sharing) return null;
  const { team, link, rejectedCount, duplicateNumbers } = sharing;
  if (link?.state === 'revoked' || link?.state === 'deleted') {
    return (
      <Column style={style}>
        {onLostAccessPress ? (
          <Notice
            tone="warningTint"
            message={t('lostAccess.readOnly')}
            onPress={onLostAccessPress}
          />
        ) : (
          <LostAccessCard team={team} reason={link.state} />
        )}
      </Column>
    );
  }
  const shouldShowDuplicateNumbers =
    duplicateNumbers.length > 0 && onDuplicateNumbersPress !== undefined;
  if (rejectedCount === 0 && !shouldShowDuplicateNumbers) return null;
  return (
    <Column style={style}>
      {rejectedCount > 0 && <RejectedRecordsNotice teamId={teamId} rejectedCount={rejectedCount} />}
      {shouldShowDuplicateNumbers && (
        <Notice
          tone="warningTint"
          message={t('duplicateNumbers', {
            count: duplicateNumbers.length,
            numbers: duplicateNumbers.join(', '),
          })}
          onPress={onDuplicateNumbersPress}
        />
      )}
    </Column>
  );
}
