import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TemplateTile } from '../../../components/TemplateTile';
import { useOpenTemplate } from '../../../hooks/useOpenTemplate';
import { Shelf } from './Shelf';

const MAX_TEMPLATE_COUNT = 8;

/** The first templates of one category. */
export function TemplateShelf({ category, templates }) {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  const openTemplate = useOpenTemplate();
  return (
    <Shelf
      title={t(`shelf.${category}`)}
      onSeeAll={() => navigation.navigate('Templates', { category })}
      items={templates.filter((template) => template.category === category).slice(0, MAX_TEMPLATE_COUNT)}
      renderTile={(template, size) => (
        <TemplateTile key={template.id} template={template} width={size} onPress={openTemplate} />
      )}
    />
  );
}
