import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { PalettesTab } from './PalettesTab';
import { WheelTab } from './WheelTab';

const TABS = { palettes: PalettesTab, wheel: WheelTab };

/** The sheet with the palettes and the color wheel. */
export function ColorSheet({ isOpen, tab, onChangeTab, onClose }) {
  const { t } = useTranslation('studio');
  const options = Object.keys(TABS).map((value) => ({ value, label: t(`colors.tabs.${value}`) }));
  const Tab = TABS[tab];
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('colors.title')}
      accessory={<SegmentedControl options={options} value={tab} onChange={onChangeTab} />}
      isContentDraggable={false}
    >
      <Tab onDone={onClose} />
    </Sheet>
  );
}
