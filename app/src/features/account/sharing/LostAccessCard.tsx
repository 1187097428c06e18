import type { Team } from '@hockey/core/records/team';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { keepTeamAsOwnCopy } from '../../../data/sync/teamSharing';
import { removeTeamCopy } from '../../../data/teams';
import { useAppNavigation } from '../../../navigation/routes';
import { useWrite } from '../../../state/useWrite';
import { Button } from '../../../ui/Button';
import { ConfirmationSheet } from '../../../ui/ConfirmationSheet';
import { Column, layout, Row } from '../../../ui/layout';
import { useShowToast } from '../../../ui/overlayStore';
import { Text } from '../../../ui/Text';
import { RADII, SPACING, useTheme } from '../../../ui/theme';

export function LostAccessCard({
  team,
  reason,
}: {
  team: Team;
  reason: 'revoked' | 'deleted';
}): ReactNode {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const runWrite = useWrite();
  const showToast = useShowToast();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);

  async function keepCopy(): Promise<void> {
    if (!(await runWrite((database) => keepTeamAsOwnCopy(database, team.id)))) return;
    showToast('success', t('lostAccess.kept', { name: team.name }));
    navigation.popTo('Home');
  }

  async function removeCopy(): Promise<void> {
    setIsConfirmingRemoval(false);
    if (await runWrite((database) => removeTeamCopy(database, team.id))) navigation.popTo('Home');
  }

  return (
    <Column>
      <Row
        gap="md"
        style={[styles.message, layout.alignTop, { backgroundColor: colors.warningContainer }]}
      >
        <Lock size={18} color={colors.warning} />
        <View style={layout.fill}>
          <Text variant="bodyStrong" color="warning">
            {t(`lostAccess.${reason}`)}
          </Text>
          <Text variant="caption" color="warning">
            {t(`lostAccess.messages.${reason}`)}
          </Text>
        </View>
      </Row>
      <Button label={t('lostAccess.keep')} tone="primaryTint" isCompact onPress={keepCopy} />
      <Button
        label={t('lostAccess.remove')}
        tone="neutral"
        isCompact
        onPress={() => setIsConfirmingRemoval(true)}
      />
      {isConfirmingRemoval && (
        <ConfirmationSheet
          isDestructive
          title={t('lostAccess.removeTitle', { name: team.name })}
          message={t('lostAccess.removeMessage')}
          confirmLabel={t('lostAccess.remove')}
          onConfirm={removeCopy}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ message: { padding: SPACING.md, borderRadius: RADII.button } });
