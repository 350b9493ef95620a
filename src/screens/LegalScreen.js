import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Card } from '../components/Card';
import { Illustration } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { FREE_DAILY_LIMIT, GENERATION_RETENTION_DAYS, PRO_DAILY_LIMIT } from '../constants/limits';

const DOCUMENT_ILLUSTRATIONS = { terms: 'emptyStories', privacy: 'tracking' };
const LIMITS = {
  freeDailyLimit: FREE_DAILY_LIMIT,
  proDailyLimit: PRO_DAILY_LIMIT,
  retentionDays: GENERATION_RETENTION_DAYS,
};

/** Shows `route.params.document`: `terms` or `privacy`. */
export function LegalScreen({ route }) {
  const { t } = useTranslation('legal');
  const documentName = route.params.document;
  const { title, summary, sections } = t(documentName, { returnObjects: true, ...LIMITS });

  return (
    <Screen header={<ScreenHeader title={title} />} contentStyle={styles.content}>
      <Card style={styles.summary}>
        <Illustration name={DOCUMENT_ILLUSTRATIONS[documentName]} heightRatio={0.11} />
        <AppText variant="bodyBold" style={styles.summaryText}>
          {summary}
        </AppText>
      </Card>
      {sections.map((section) => (
        <View key={section.title} style={styles.section}>
          <AppText variant="heading">{section.title}</AppText>
          {section.paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="textSecondary" selectable>
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 24 },
  summary: { paddingVertical: 16, flexDirection: 'row', alignItems: 'center', gap: 14 },
  summaryText: { flex: 1 },
  section: { gap: 8 },
});
