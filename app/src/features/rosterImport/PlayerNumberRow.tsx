import { getFullName, positionSchema, type Player } from '@hockey/core/records/player';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { FieldError } from '../../ui/forms/Field';
import { TextBox } from '../../ui/forms/TextBox';
import { Column, layout, Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { listPositionOptions } from '../players/listPositionOptions';
import { numberFieldSchema } from '../players/usePlayerForm';

/** Keyed by player id. */
export const numbersFormSchema = z.record(
  z.string(),
  z.object({ number: numberFieldSchema, position: positionSchema }),
);

export type NumbersFormValues = z.output<typeof numbersFormSchema>;

interface PlayerNumberRowProps {
  player: Player;
  control: Control<z.input<typeof numbersFormSchema>, unknown, NumbersFormValues>;
  /** Called by the keyboard's return key. Undefined for the last row. */
  onNext: (() => void) | undefined;
}

export function PlayerNumberRow({ player, control, onNext }: PlayerNumberRowProps): ReactNode {
  const { t } = useTranslation(['rosterImport', 'players']);
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: `${player.id}.number` });
  const { field: positionField } = useController({ control, name: `${player.id}.position` });
  const hasLargeText = useHasLargeText();
  const name = getFullName(player);
  const errorMessage =
    error?.type === 'conflict' ? error.message : error && t('players:form.invalidNumber');

  return (
    <Column style={styles.row}>
      <Text variant="bodyStrong">{name}</Text>
      <Row style={hasLargeText && layout.wrap}>
        <TextBox
          ref={ref}
          aria-label={t('numbers.number', { name })}
          placeholder={t('numbers.numberPlaceholder')}
          inputMode="numeric"
          returnKeyType={onNext ? 'next' : 'done'}
          submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
          onSubmitEditing={onNext}
          hasError={Boolean(error)}
          value={value}
          onChangeText={onChange}
          style={[styles.number, hasLargeText && styles.fullWidth]}
        />
        <View style={hasLargeText ? styles.fullWidth : layout.fill}>
          <SegmentedControl
            label={t('numbers.position', { name })}
            options={listPositionOptions()}
            value={positionField.value}
            onChange={positionField.onChange}
          />
        </View>
      </Row>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACING.md },
  number: { width: 60, minHeight: 44, paddingHorizontal: SPACING.xs, textAlign: 'center' },
  fullWidth: { width: '100%' },
});
