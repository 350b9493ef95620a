import { useTranslation } from 'react-i18next';

import { reportGeneration } from '../../../api/generationsApi';
import { useApiClient } from '../../../api/useApiClient';
import { Chip } from '../../../components/Chip';
import { MenuDialog } from '../../../components/dialogs/MenuDialog';
import { useDialog } from '../../../hooks/useDialog';
import { useErrorDialog } from '../../../hooks/useErrorDialog';
import { useToast } from '../../../hooks/useToast';

const REASONS = [
  { value: 'inappropriate', icon: 'hand-left-outline', tint: 'coral' },
  { value: 'scary', icon: 'thunderstorm-outline', tint: 'violet' },
  { value: 'not_as_requested', icon: 'help-circle-outline', tint: 'blue' },
  { value: 'low_quality', icon: 'brush-outline', tint: 'yellow' },
];

/** Asks for a reason and reports the generation to the operator. */
export function ReportChip({ requestId }) {
  const { t } = useTranslation('generation');
  const apiClient = useApiClient();
  const openDialog = useDialog();
  const showError = useErrorDialog();
  const showToast = useToast();

  async function sendReport() {
    const options = REASONS.map((option) => ({ ...option, title: t(`report.${option.value}`) }));
    const reason = await openDialog(MenuDialog, { title: t('report.title'), options });
    if (!reason) return;
    try {
      await reportGeneration(apiClient, requestId, reason);
      showToast(t('report.sent'));
    } catch (error) {
      showError(error.code);
    }
  }

  return <Chip label={t('variants.report')} icon="flag-outline" onPress={sendReport} />;
}
