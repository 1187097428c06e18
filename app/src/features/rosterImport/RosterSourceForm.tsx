import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/forms/Field';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextBox } from '../../ui/forms/TextBox';
import type { LeaveGuard } from '../../ui/forms/useLeaveGuard';
import { layout, Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';

interface RosterSourceFormProps {
  guard: LeaveGuard;
  /** Why the last file or text was refused. */
  error: string | null;
  pastedText: string;
  onPastedTextChange: (text: string) => void;
  onChooseFile: () => Promise<void>;
  onPreview: () => void;
}

export function RosterSourceForm({
  guard,
  error,
  pastedText,
  onPastedTextChange,
  onChooseFile,
  onPreview,
}: RosterSourceFormProps): ReactNode {
  const { t } = useTranslation('rosterImport');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isBlank = pastedText.trim() === '';
  const hasPasteError = isSubmitted && isBlank;

  function submitText(): void {
    setIsSubmitted(true);
    if (!isBlank) onPreview();
  }

  return (
    <FormScreen
      title={t('title')}
      guard={guard}
      footer={
        <Button
          label={t('source.preview')}
          tone={isBlank ? 'neutral' : 'primary'}
          onPress={submitText}
        />
      }
    >
      {error ? <Notice tone="negativeTint" message={error} /> : null}
      <Card>
        <Row gap="md">
          <IconBadge icon={FileText} size={42} />
          <Text color="textMuted" style={layout.fill}>
            {t('source.chooseFileHint')}
          </Text>
        </Row>
        <Button
          label={t('source.chooseFile')}
          tone={isBlank ? 'primary' : 'primaryTint'}
          onPress={onChooseFile}
        />
      </Card>
      <Field
        label={t('source.paste')}
        hint={t('source.pasteHint')}
        error={hasPasteError ? t('source.emptyPaste') : undefined}
      >
        <TextBox
          multiline
          aria-label={t('source.paste')}
          placeholder={t('source.placeholder')}
          autoCapitalize="words"
          hasError={hasPasteError}
          value={pastedText}
          onChangeText={onPastedTextChange}
          style={styles.textArea}
        />
      </Field>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  textArea: { minHeight: 170, maxHeight: 260, textAlignVertical: 'top' },
});
