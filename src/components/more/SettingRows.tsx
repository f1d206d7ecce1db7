import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../constants/currencies';
import { useRootDispatch, useRootSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { selectSettings } from '../../store/selectors/household';
import { settingsChanged } from '../../store/slices/settingsSlice';
import { LANGUAGES, type Settings } from '../../types/settings';
import { MenuRow } from '../common/CardRow';
import type { IconName } from '../common/Icon';
import { type Option, useOptionPicker } from '../common/useOptionPicker';

interface Props<Key extends keyof Settings> {
  setting: Key;
  icon: IconName;
  title: string;
  footnote?: string;
  options: readonly Option<Settings[Key]>[];
}

function SettingRow<Key extends keyof Settings>({ setting, options, ...row }: Props<Key>) {
  const dispatch = useRootDispatch();
  const pickOption = useOptionPicker();
  const current = useRootSelector(selectSettings)[setting];

  async function change() {
    const value = await pickOption(row.title, options, current);
    if (value !== undefined) dispatch(settingsChanged({ [setting]: value }));
  }

  return (
    <MenuRow
      {...row}
      detail={options.find(({ value }) => value === current)?.label}
      testID={`more-${setting}`}
      onPress={change}
    />
  );
}

/** Each under its own name, so that it can be found from the other. */
const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch' };
const HOURS = Array.from({ length: 24 }, (_, value) => ({
  value,
  label: `${String(value).padStart(2, '0')}:00`,
}));

export function SettingRows() {
  const { t } = useTranslation();
  const { locale } = useServices();
  const { currency } = useRootSelector(selectSettings);
  const names: Record<string, string> = t('more.currencies', { returnObjects: true });
  const codes = new Set([locale.currencyCode ?? currency, ...CURRENCIES, currency]);

  return (
    <>
      <SettingRow
        setting="language"
        icon="language"
        title={t('more.language')}
        options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      />
      <SettingRow
        setting="currency"
        icon="cash"
        title={t('more.currency')}
        footnote={t('more.currencyNote')}
        options={Array.from(codes, (value) => ({
          value,
          label: names[value] ? `${value} · ${names[value]}` : value,
        }))}
      />
      <SettingRow
        setting="reminderHour"
        icon="notifications"
        title={t('reminders.hour')}
        options={HOURS}
      />
    </>
  );
}
