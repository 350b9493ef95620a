import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Button } from '../../components/Button';
import { ScreenFooter, ScreenFrame } from '../../components/Screen';
import { theme } from '../../constants/theme';
import { useServices } from '../../hooks/useServices';
import { completeOnboarding } from '../../store/preferencesSlice';
import { OnboardingPanel } from './components/OnboardingPanel';
import { PANELS } from './panels';

/** Three panels at the first launch, followed by the optional sign-in. */
export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const { Pager } = useServices();
  const pagerRef = useRef(null);
  const [panelIndex, setPanelIndex] = useState(0);
  const isLastPanel = panelIndex === PANELS.length - 1;

  function finishOnboarding() {
    dispatch(completeOnboarding());
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'SignIn', params: { isOnboarding: true } }] });
  }

  return (
    <ScreenFrame>
      <LinearGradient
        colors={[theme.tints[PANELS[panelIndex].tint], theme.colors.background]}
        locations={[0.1, 0.6]}
        style={StyleSheet.absoluteFill}
      />
      <Button label={t('skip')} variant="plain" onPress={finishOnboarding} style={styles.skipButton} />
      <Pager ref={pagerRef} onPageSelected={(event) => setPanelIndex(event.nativeEvent.position)} style={styles.pager}>
        {PANELS.map((panel) => (
          <OnboardingPanel key={panel.key} panel={panel} />
        ))}
      </Pager>
      <ScreenFooter>
        <View
          accessible
          role="img"
          aria-label={t('position', { number: panelIndex + 1, panelCount: PANELS.length })}
          style={styles.dots}
        >
          {PANELS.map(({ key }, index) => (
            <View key={key} style={[styles.dot, index === panelIndex && styles.currentDot]} />
          ))}
        </View>
        <Button
          label={isLastPanel ? t('finish') : t('next')}
          onPress={isLastPanel ? finishOnboarding : () => pagerRef.current.setPage(panelIndex + 1)}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  skipButton: { alignSelf: 'flex-end' },
  pager: { flex: 1 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 8, paddingBottom: 12 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: theme.colors.borderStrong },
  currentDot: { width: 24, backgroundColor: theme.colors.text },
});
