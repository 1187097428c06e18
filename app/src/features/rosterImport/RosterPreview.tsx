import { joinLabels } from '@hockey/core/locales/gameLabels';
import { getFullName, getNumberedName } from '@hockey/core/records/player';
import type { InvalidLine, Roster, RosterPlayer, ValidLine } from '@hockey/core/roster/roster';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UI_TRANSLATOR } from '../../i18n/i18n';
import { IconBadge, NumberBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { RowCard } from '../../ui/Card';
import { DiscardSheet } from '../../ui/forms/DiscardSheet';
import type { LeaveGuard } from '../../ui/forms/useLeaveGuard';
import { GroupedList } from '../../ui/GroupedList';
import { Header } from '../../ui/Header';
import { ListRow, SwitchRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { useTheme } from '../../ui/theme';

const MAX_BADGE_LENGTH = 4;

interface RosterPreviewProps {
  sourceName: string;
  roster: Roster;
  guard: LeaveGuard;
  hasDefaultPosition: boolean;
  onDefaultPositionChange: (hasDefaultPosition: boolean) => void;
  isLastNameFirst: boolean;
  onLastNameFirstChange: (isLastNameFirst: boolean) => void;
  onChangeSource: () => void;
  onConfirm: (players: RosterPlayer[]) => Promise<void>;
}

export function RosterPreview({
  sourceName,
  roster: { validLines, invalidLines },
  guard,
  hasDefaultPosition,
  onDefaultPositionChange,
  isLastNameFirst,
  onLastNameFirstChange,
  onChangeSource,
  onConfirm,
}: RosterPreviewProps): ReactNode {
  const { t } = useTranslation('rosterImport');
  const readyCount = validLines.length;
  const skippedCount = invalidLines.length;
  const hasMissingPosition = invalidLines.some((line) => line.cause === 'missingPosition');

  return (
    <Screen
      header={<Header title={t('title')} leading="close" />}
      footer={
        <Button
          label={readyCount > 0 ? t('import', { count: readyCount }) : t('preview.nothingToImport')}
          isDisabled={readyCount === 0}
          onPress={() => onConfirm(validLines.map((line) => line.player))}
        />
      }
    >
      <GroupedList<ValidLine | InvalidLine>
        header={
          <RowCard>
            <ListRow
              title={sourceName}
              subtitle={joinLabels([
                t('preview.readyCount', { readyCount }),
                skippedCount > 0 && t('preview.skippedCount', { skippedCount }),
              ])}
              leading={<IconBadge icon={FileText} size={42} />}
              trailing={
                <Button
                  label={t('preview.change')}
                  tone="link"
                  isCompact
                  onPress={onChangeSource}
                />
              }
            />
            {validLines[0] && (
              <SwitchRow
                title={t('preview.lastNameFirst')}
                subtitle={t('preview.lastNameFirstHint', {
                  name: getNumberedName(validLines[0].player),
                })}
                value={isLastNameFirst}
                onChange={onLastNameFirstChange}
              />
            )}
            {(hasMissingPosition || hasDefaultPosition) && (
              <SwitchRow
                title={t('preview.includeWithoutPosition')}
                subtitle={t('preview.includeWithoutPositionHint')}
                value={hasDefaultPosition}
                onChange={onDefaultPositionChange}
              />
            )}
          </RowCard>
        }
        sections={[
          { key: 'skipped', title: t('preview.skipped'), data: invalidLines },
          { key: 'ready', title: t('preview.ready'), data: validLines },
        ]}
        getKey={(line) => String(line.lineNumber)}
        renderItem={(line) =>
          'player' in line ? <ValidLineRow player={line.player} /> : <InvalidLineRow line={line} />
        }
      />
      <DiscardSheet guard={guard} />
    </Screen>
  );
}

function ValidLineRow({ player }: { player: RosterPlayer }): ReactNode {
  const { colors } = useTheme();
  return (
    <ListRow
      title={getFullName(player)}
      subtitle={UI_TRANSLATOR.t(`positions.${player.position}`)}
      leading={<NumberBadge number={player.number} />}
      trailing={<Check size={20} color={colors.positive} />}
    />
  );
}

function InvalidLineRow({ line }: { line: InvalidLine }): ReactNode {
  const { t } = useTranslation('rosterImport');
  const { colors } = useTheme();
  const { lineNumber, cause, detail = '', numberText, label } = line;
  const reason = t(`causes.${cause}`, { detail, numberText });
  const badgeText = numberText.length > MAX_BADGE_LENGTH ? '?' : numberText;
  return (
    <ListRow
      title={label}
      subtitle={t('preview.line', { lineNumber, reason })}
      subtitleColor="negative"
      leading={<NumberBadge number={badgeText || null} tone="negativeTint" />}
      trailing={<CircleAlert size={20} color={colors.negative} />}
    />
  );
}
