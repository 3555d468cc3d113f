import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { JobProgress } from '#/components/JobProgress';
import { CurrencyField } from '#/components/money/CurrencyField';
import { attempt } from '#/hooks/actions';
import { useLanguageOptions } from '#/hooks/useLanguageOptions';
import { useSetting } from '#/hooks/useSetting';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { CountryField } from '#/kit/forms/CountryField';
import { LanguageField } from '#/kit/forms/LanguageField';
import { Card } from '#/kit/layout/Card';
import { Stack } from '#/kit/layout/Layout';
import { Page } from '#/kit/layout/Screen';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { RestoreLink } from '#/screens/backup/RestoreChoices';
import { SignInButton } from '#/screens/backup/SignInButton';
import { jobStore } from '#/stores/job';
import { finishOnboarding, useSettings } from '#/stores/settings';
import { size, space } from '#/theme';
import { CalendarSetting } from './FormatFields';
import { SampleButton } from './sample/SampleButton';

export function OnboardingScreen() {
  const { t } = useLocale();
  const { bottom } = useSafeAreaInsets();
  const { calendar } = useSettings();
  const busy = jobStore((state) => state.busy);
  return (
    <Page>
      {/* Without this, a tap in the language sheet would only close the keyboard. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
      >
        <Stack gap="sm" style={styles.welcome}>
          <Icon name="ledger" tone="actionInk" size={size.row} />
          <Text variant="title" role="heading" align="center">
            {t('common.appName')}
          </Text>
          <Text tone="inkSoft" align="center">
            {t('onboarding.promise')}
          </Text>
        </Stack>
        <Card>
          <LanguageField options={useLanguageOptions()} {...useSetting('language')} />
          <CurrencyField {...useSetting('defaultCurrency')} />
          <CountryField {...useSetting('country')} />
          {calendar && <CalendarSetting />}
        </Card>
        <Button
          label={t('onboarding.continue')}
          disabled={busy}
          onPress={() => void attempt(finishOnboarding)}
        />
        <SampleButton />
        <JobProgress />
        <SignInButton look="secondary" onSignedIn={finishOnboarding} />
        <RestoreLink />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.lg },
  welcome: { alignItems: 'center', paddingVertical: space.sm },
});
