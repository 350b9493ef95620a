import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { selectTool, updateTool } from '../../../store/studioSlice';
import { BrushSettings } from './BrushSettings';

const FILL_STYLE_ICONS = { solid: 'ellipse', shaded: 'contrast' };

function FillStylePicker() {
  const { t } = useTranslation('studio');
  const dispatch = useDispatch();
  const tool = useSelector(selectTool);
  const options = Object.entries(FILL_STYLE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`options.fillStyles.${value}`),
  }));
  return (
    <SegmentedControl
      options={options}
      value={tool.fillStyle}
      onChange={(fillStyle) => dispatch(updateTool({ fillStyle }))}
    />
  );
}

/** The less used controls: the settings of the current mode, then the actions on the whole page. */
export function OptionsSheet({ studio, isOpen, onClose }) {
  const { t } = useTranslation('studio');
  const { mode } = useSelector(selectTool);

  const closeAfter = (action) => (value) => {
    action(value);
    onClose();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('options.title')} isContentDraggable={mode === 'fill'}>
      {mode === 'fill' ? <FillStylePicker /> : <BrushSettings />}
      <View>
        <SwitchRow
          icon="search"
          tint="violet"
          title={t('highlight.label')}
          description={t('highlight.description')}
          value={studio.isHighlightEnabled}
          onChange={closeAfter(studio.setIsHighlightEnabled)}
        />
        <ListRow
          icon="color-wand"
          tint="yellow"
          title={t('autoColor.label')}
          description={t('autoColor.description')}
          onPress={closeAfter(studio.runAutoColor)}
        />
        <ListRow
          icon="happy"
          tint="green"
          title={t('childMode.label')}
          description={t('childMode.description')}
          onPress={closeAfter(studio.enterChildMode)}
        />
        {!studio.status.isBlank && (
          <ListRow
            icon="refresh"
            isDestructive
            title={t('options.clear')}
            description={t('options.clearDescription')}
            onPress={closeAfter(studio.clearColorLayer)}
          />
        )}
      </View>
    </Sheet>
  );
}
