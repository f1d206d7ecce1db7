import { useNavigation } from '@react-navigation/native';

import { useFormat, useRootDispatch, useRootSelector } from '../../hooks/store';
import { getCurrencyName } from '../../i18n/currencies';
import { useTranslation } from '../../i18n/useTranslation';
import { selectSettings } from '../../store/selectors/household';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { LANGUAGES } from '../../types/settings';
import { usePickers } from '../calendar/usePickers';
import { MenuRow } from '../common/MenuRow';
import { useOptionPicker } from '../common/useOptionPicker';

/** Each under its own name, so that it can be found from the other. */
const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch' };
const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SettingRows() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useRootDispatch();
  const navigation = useNavigation();
  const pickOption = useOptionPicker();
  const { pickHour } = usePickers();
  const settings = useRootSelector(selectSettings);

  async function changeLanguage() {
    const language = await pickOption(t('more.language'), LANGUAGE_OPTIONS, settings.language);
    if (language) dispatch(settingsChanged({ language }));
  }

  async function changeReminderHour() {
    const reminderHour = await pickHour(t('reminders.hour'), settings.reminderHour);
    if (reminderHour !== undefined) dispatch(settingsChanged({ reminderHour }));
  }

  return (
    <>
      <MenuRow
        position="middle"
        icon="language"
        title={t('more.language')}
        detail={LANGUAGE_NAMES[settings.language]}
        testID="more-language"
        onPress={changeLanguage}
      />
      <MenuRow
        position="middle"
        icon="cash"
        title={t('more.currency')}
        detail={`${settings.currency} · ${getCurrencyName(settings.currency, settings.language)}`}
        testID="more-currency"
        onPress={() => navigation.navigate('Currency')}
      />
      <MenuRow
        position="middle"
        icon="notifications"
        title={t('reminders.hour')}
        detail={format.hour(settings.reminderHour)}
        testID="more-reminderHour"
        onPress={changeReminderHour}
      />
    </>
  );
}
