import { useState } from 'react';
import { styled } from 'styled-components/native';

import { EmptyState } from '../../components/common/EmptyState';
import { Icon } from '../../components/common/Icon';
import { getRowPosition, ListRow } from '../../components/common/ListRow';
import { Note } from '../../components/common/Note';
import { StackedScreen } from '../../components/common/Screen';
import { List } from '../../components/common/scrolling';
import { SearchField } from '../../components/common/SearchField';
import { space } from '../../constants/tokens';
import { useFormat, useRootDispatch } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { getCurrencyName, searchCurrencies } from '../../i18n/currencies';
import { useTranslation } from '../../i18n/useTranslation';
import { settingsChanged } from '../../store/slices/settingsSlice';
import type { ScreenProps } from '../../types/routes';

export function CurrencyScreen({ navigation }: ScreenProps<'Currency'>) {
  const { t } = useTranslation();
  const dispatch = useRootDispatch();
  const { locale } = useServices();
  const { currency, language } = useFormat();
  const [query, setQuery] = useState('');
  // Fixed while the screen is open, so that a choice does not reorder the rows.
  const [preferredCodes] = useState([currency, locale.currencyCode ?? currency]);
  const codes = searchCurrencies(query, preferredCodes);

  function selectCurrency(code: string) {
    dispatch(settingsChanged({ currency: code }));
    navigation.goBack();
  }

  return (
    <StackedScreen title={t('more.currency')}>
      <SearchBar>
        <SearchField
          label={t('amounts.searchCurrencies')}
          value={query}
          testID="currency-search"
          onChangeText={setQuery}
        />
        <Note>{t('amounts.noConversion')}</Note>
      </SearchBar>
      <List
        grouped
        data={codes}
        keyExtractor={(code) => code}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('amounts.noCurrency.title')}
            message={t('amounts.noCurrency.message')}
          />
        }
        renderItem={({ item: code, index }) => (
          <ListRow
            position={getRowPosition(index, codes.length)}
            role="radio"
            aria-checked={code === currency}
            title={getCurrencyName(code, language)}
            detail={code}
            trailing={code === currency && <Icon name="checkmark" tone="primary" />}
            testID="currency-row"
            onPress={() => selectCurrency(code)}
          />
        )}
      />
    </StackedScreen>
  );
}

const SearchBar = styled.View`
  padding: ${space.md}px ${space.md}px 0;
  gap: ${space.sm}px;
`;
