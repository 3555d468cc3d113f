import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { CurrencyField } from '#/components/money/CurrencyField';
import { useLanguageOptions } from '#/hooks/useLanguageOptions';
import { useSetting } from '#/hooks/useSetting';
import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';
import { CountryField } from '#/kit/forms/CountryField';
import { Field } from '#/kit/forms/Field';
import { LanguageField } from '#/kit/forms/LanguageField';
import { Card } from '#/kit/layout/Card';
import { Disc, Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';
import { Text } from '#/kit/text/Text';
import { useSettings } from '#/stores/settings';
import { CalendarSetting, DateFormatField, DigitsField, WeekStartField } from './FormatFields';
import { LockSetting } from './lock/LockSetting';

export function SettingsScreen() {
  const { t, digits } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.title')}>
      <Card>
        <LanguageField options={useLanguageOptions()} {...useSetting('language')} />
        <CountryField {...useSetting('country')} />
        <CurrencyField label={t('settings.defaultCurrency')} {...useSetting('defaultCurrency')} />
      </Card>
      <Card>
        <DigitsField />
        <CalendarSetting />
        <DateFormatField />
        <WeekStartField />
        <Field label={t('settings.theme')}>
          <Segments
            label={t('settings.theme')}
            options={[
              { value: 'system', label: t('settings.themeSystem') },
              { value: 'light', label: t('settings.themeLight') },
              { value: 'dark', label: t('settings.themeDark') },
            ]}
            {...useSetting('theme')}
          />
        </Field>
      </Card>
      <Row
        card
        leading={<Disc icon="shop" />}
        title={t('settings.business')}
        caption={useSettings().businessName || t('settings.businessHint')}
        end="next"
        onPress={() => navigation.navigate('BusinessForm')}
      />
      <LockSetting />
      <Text variant="caption" tone="inkSoft" align="center">
        {t('settings.version', { version: digits(Constants.expoConfig?.version ?? '') })}
      </Text>
    </Screen>
  );
}
