import { formatDuration } from '@hockey/core/game/clockText';
import { gameFormatSchema, type GameFormat } from '@hockey/core/records/game';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../../ui/Card';
import { StepperRow } from '../../../ui/forms/StepperRow';
import { ListRow, SwitchRow } from '../../../ui/ListRow';
import { useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const PENALTY_STEP_SECONDS = 30;
const ADVANCED_FIELDS = [
  'minorPenaltySeconds',
  'majorPenaltySeconds',
  'overtimeMinutes',
  'overtimeSkaterCount',
] as const;

interface FormatFieldsProps {
  format: GameFormat;
  onChange: (format: GameFormat) => void;
}

export function FormatFields({ format, onChange }: FormatFieldsProps): ReactNode {
  const { t } = useTranslation('games');
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  return (
    <RowCard>
      <FormatStepper field="periods" format={format} onChange={onChange} />
      <FormatStepper field="periodMinutes" format={format} onChange={onChange} />
      <Touchable
        role="button"
        aria-label={t('form.advanced')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          title={t('form.advanced')}
          trailing={<Chevron size={20} color={colors.textMuted} />}
        />
      </Touchable>
      {isExpanded &&
        ADVANCED_FIELDS.map((field) => (
          <FormatStepper key={field} field={field} format={format} onChange={onChange} />
        ))}
      {isExpanded && (
        <SwitchRow
          title={t('form.coincidentalMinors')}
          subtitle={t('form.coincidentalMinorsHint')}
          value={format.shouldRunCoincidentalMinors}
          onChange={(shouldRunCoincidentalMinors) =>
            onChange({ ...format, shouldRunCoincidentalMinors })
          }
        />
      )}
    </RowCard>
  );
}

export function FormatStepper({
  field,
  format,
  onChange,
}: FormatFieldsProps & {
  field: Exclude<keyof GameFormat, 'shouldRunCoincidentalMinors'>;
}): ReactNode {
  const { t } = useTranslation(['games', 'common']);
  const isPenaltyLength = field === 'minorPenaltySeconds' || field === 'majorPenaltySeconds';

  function formatValue(value: number): string {
    if (isPenaltyLength) return formatDuration(value);
    if (field === 'overtimeSkaterCount') return t('form.skaters', { skaterCount: value });
    return field === 'periods' ? String(value) : t('common:minutes', { minutes: value });
  }

  return (
    <StepperRow
      title={t(`form.${field}`)}
      schema={gameFormatSchema.shape[field]}
      step={isPenaltyLength ? PENALTY_STEP_SECONDS : 1}
      value={format[field]}
      formatValue={formatValue}
      onChange={(value) => onChange({ ...format, [field]: value })}
    />
  );
}
