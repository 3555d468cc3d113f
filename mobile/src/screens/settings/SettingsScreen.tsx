import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { Card } from '../../components/Card';
import { CurrencyField } from '../../components/CurrencyField';
import { Field } from '../../components/Field';
import { LanguageField } from '../../components/LanguageField';
import { Disc, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useSetting } from '../../hooks/useSetting';
import { useLocale } from '../../i18n';
import { useSettings } from '../../stores/settings';
import { LockSetting } from '../lock/LockSetting';
import { CountryField, DateFormatField, DigitsField, WeekStartField } from './FormatFields';

export function SettingsScreen() {
  const { t, digits } = useLocale();
  const navigation = useNavigation();
  return (
    <Screen title={t('settings.title')}>
      <Card>
        <LanguageField {...useSetting('language')} />
        <CountryField />
        <CurrencyField label={t('settings.defaultCurrency')} {...useSetting('defaultCurrency')} />
      </Card>
      <Card>
        <DigitsField />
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
