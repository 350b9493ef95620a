import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { HIGH_RESOLUTION_LONG_EDGE_PX } from '../../../engine/export/constants';
import { useIsPro } from '../../../hooks/useIsPro';
import { useProGate } from '../../../hooks/useProGate';
import { ChoiceRow, ColorsRow, OptionHint } from './OptionRows';

/** The size and colors of a PNG. 2K opens the Paywall for a free user. */
export function PngOptions({ form, job }) {
  const { t } = useTranslation('export');
  const isPro = useIsPro();
  const requirePro = useProGate();

  async function selectResolution(isHighResolution) {
    if (isHighResolution && !(await requirePro('highResolution'))) return;
    form.setValue('prefersHighResolution', isHighResolution);
  }

  return (
    <>
      <Card>
        <ChoiceRow
          label={t('resolution.label')}
          options={[
            { value: false, label: t('resolution.standard') },
            { value: true, label: t('resolution.high'), icon: isPro ? 'sparkles' : 'lock-closed' },
          ]}
          value={job.longEdge === HIGH_RESOLUTION_LONG_EDGE_PX}
          onChange={selectResolution}
        />
        <ColorsRow form={form} sources={job.sources} />
      </Card>
      <OptionHint>{t('resolution.summary', { longEdge: job.longEdge })}</OptionHint>
    </>
  );
}
