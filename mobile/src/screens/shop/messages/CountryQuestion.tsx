import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { attempt } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { CountryField } from '#/kit/forms/CountryField';
import { Card } from '#/kit/layout/Card';
import { Text } from '#/kit/text/Text';
import { countryOfCurrency } from '#/lib/countries';
import { internationalPhone } from '#/lib/shop/phone';
import { changeSettings, useSettings } from '#/stores/settings';
import { space } from '#/theme';

export const needsCountry = (phone: string | null): boolean => !!phone && !internationalPhone(phone, null);

/** Asked once, of a book whose country may be only its phone's factory setting. */
export function CountryQuestion() {
  const { t } = useLocale();
  const settings = useSettings();
  const [country, setCountry] = useState(countryOfCurrency(settings.defaultCurrency) ?? settings.country);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Card>
        <Text variant="heading" role="heading">
          {t('messages.countryQuestion')}
        </Text>
        <CountryField value={country} onChange={setCountry} />
        <Button
          label={t('common.save')}
          disabled={!country}
          onPress={() => void attempt(() => changeSettings({ country }))}
        />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg, paddingBottom: space.lg } });
