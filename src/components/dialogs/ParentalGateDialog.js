import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { theme } from '../../constants/theme';
import { AppText } from '../AppText';
import { Illustration } from '../EmptyState';
import { Icon } from '../Icon';
import { PressableScale } from '../PressableScale';

const DIGITS = ['1', '2', '3', '4', '5', '6', '7', '8', '9'];
const ANSWER_LENGTH = 2;

const createFactor = () => 6 + Math.floor(Math.random() * 4);
const createQuestion = () => ({ firstFactor: createFactor(), secondFactor: createFactor() });

function DigitKey({ digit, onPress }) {
  return (
    <PressableScale label={digit} onPress={() => onPress(digit)} style={[styles.key, styles.digitKey]}>
      <AppText variant="heading" role="none">
        {digit}
      </AppText>
    </PressableScale>
  );
}

/** Asks a multiplication question that a young child cannot answer. Resolves to true after a correct answer. */
export function ParentalGateDialog({ onResolve }) {
  const { t } = useTranslation();
  const [question, setQuestion] = useState(createQuestion);
  const [answer, setAnswer] = useState('');
  const [hasFailed, setHasFailed] = useState(false);

  function appendDigit(digit) {
    const nextAnswer = answer + digit;
    if (nextAnswer.length > ANSWER_LENGTH) return;
    setAnswer(nextAnswer);
    if (Number(nextAnswer) === question.firstFactor * question.secondFactor) {
      onResolve(true);
    } else if (nextAnswer.length === ANSWER_LENGTH) {
      setHasFailed(true);
      setQuestion(createQuestion());
      setAnswer('');
    }
  }

  return (
    <>
      <View style={styles.header}>
        <Illustration name="parentalGate" heightRatio={0.11} />
        <View style={styles.headerText}>
          <AppText variant="subtitle">{t('parentalGate.title')}</AppText>
          <AppText role={hasFailed ? 'alert' : undefined} color={hasFailed ? 'accent' : 'textSecondary'}>
            {hasFailed ? t('parentalGate.wrongAnswer') : t('parentalGate.message')}
          </AppText>
        </View>
      </View>
      <View style={styles.question}>
        <AppText variant="subtitle">{t('parentalGate.question', question)}</AppText>
        <View style={styles.answer}>
          <AppText variant="subtitle" role="none">
            {answer}
          </AppText>
        </View>
      </View>
      <View style={styles.keypad}>
        {DIGITS.map((digit) => (
          <DigitKey key={digit} digit={digit} onPress={appendDigit} />
        ))}
        <PressableScale label={t('cancel')} onPress={() => onResolve(false)} style={styles.key}>
          <AppText variant="bodyBold" color="textSecondary">
            {t('cancel')}
          </AppText>
        </PressableScale>
        <DigitKey digit="0" onPress={appendDigit} />
        <PressableScale label={t('parentalGate.deleteDigit')} onPress={() => setAnswer('')} style={styles.key}>
          <Icon name="backspace-outline" size={26} />
        </PressableScale>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  headerText: { flex: 1, gap: 2 },
  question: {
    padding: 12,
    borderRadius: theme.radii.card,
    backgroundColor: theme.tints.violet,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
  },
  answer: {
    minWidth: 68,
    minHeight: 48,
    borderRadius: theme.radii.tile,
    borderWidth: 2,
    borderColor: theme.colors.text,
    backgroundColor: theme.colors.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  keypad: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  key: { flexBasis: '30%', flexGrow: 1, minHeight: 52, alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: theme.radii.tile, backgroundColor: theme.colors.control },
});
