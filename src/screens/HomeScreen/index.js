import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { PendingGenerations } from '../../components/PendingGenerations';
import { ScreenFrame } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { theme } from '../../constants/theme';
import { useAvailableTemplates } from '../../hooks/useAvailableTemplates';
import { selectGenerations } from '../../store/generationsSlice';
import { CreateRow } from './components/CreateRow';
import { ProButton } from './components/ProButton';
import { PromptCard } from './components/PromptCard';
import { RecentArtworks } from './components/RecentArtworks';
import { TemplateShelf } from './components/TemplateShelf';

/** The first tab: the ways to create, recent works and a shelf for each template category. */
export function HomeScreen() {
  const { t } = useTranslation();
  const { templates, categories } = useAvailableTemplates();
  const generations = useSelector(selectGenerations);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  return (
    <ScreenFrame>
      <TabHeader title={t('appName')}>
        <ProButton />
      </TabHeader>
      <FlatList
        ref={listRef}
        data={categories}
        keyExtractor={(category) => category}
        renderItem={({ item: category }) => <TemplateShelf category={category} templates={templates} />}
        initialNumToRender={2}
        windowSize={3}
        removeClippedSubviews={false}
        contentContainerStyle={[styles.content, styles.sections]}
        ListHeaderComponent={
          <View style={styles.sections}>
            <PromptCard />
            <PendingGenerations generations={generations.slice(0, 1)} />
            <CreateRow />
            <RecentArtworks />
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.gutter, paddingBottom: theme.gutter },
  sections: { gap: 18 },
});
