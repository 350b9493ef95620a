import { useTranslation } from 'react-i18next';

import { SwitchRow } from './SwitchRow';

/** The "Color it for me" switch, which sets a generation's `isColored`. */
export function ColoredSwitch({ value, onChange }) {
  const { t } = useTranslation('prompt');
  return (
    <SwitchRow
      icon="color-palette-outline"
      tint="violet"
      title={t('isColored.title')}
      description={t('isColored.message')}
      value={value}
      onChange={onChange}
    />
  );
}
