import { EmptyState } from '../../components/common/EmptyState';
import { StackedScreen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { AddPersonButton } from '../../components/people/AddPersonButton';
import { ProGate } from '../../components/pro/ProGate';
import { SplitOverview } from '../../components/split/SplitOverview';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectSplitGetter } from '../../store/selectors/split';

export function FairSplitScreen() {
  const { t } = useTranslation();
  const getSplit = useRootSelector(selectSplitGetter);
  return (
    <StackedScreen title={t('split.title')}>
      <ProGate>
        {getSplit ? (
          <SplitOverview getSplit={getSplit} />
        ) : (
          <Scroll>
            <EmptyState
              icon="swap-horizontal"
              title={t('split.empty.title')}
              message={t('split.empty.message')}
            >
              <AddPersonButton />
            </EmptyState>
          </Scroll>
        )}
      </ProGate>
    </StackedScreen>
  );
}
