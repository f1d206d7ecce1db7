import { listAverageCosts, type Report } from '../../budget/analytics';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectCategories } from '../../store/selectors/categories';
import { selectPeople } from '../../store/selectors/household';
import { ShareBars } from '../charts/ShareBars';
import { Column } from '../common/layout';
import { SectionTitle } from '../common/SectionTitle';

interface Props {
  report: Report;
  /** Names the months that the averages cover. */
  caption: string;
}

export function Breakdowns({ report, caption }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useRootSelector(selectCategories);
  const people = useRootSelector(selectPeople);
  const breakdowns = [
    { by: 'category', parts: listAverageCosts(categories, report.centsByCategory) },
    { by: 'person', parts: listAverageCosts(people, report.centsByPerson) },
  ] as const;

  return breakdowns.map(
    ({ by, parts }) =>
      parts.length > 0 && (
        <Column key={by} $gap="sm">
          <SectionTitle title={t(`analytics.by.${by}`)} note={caption} />
          <ShareBars
            testID={`${by}-share`}
            shares={parts.map(({ owner, cents, share }) => ({
              key: owner.id,
              label: owner.name,
              color: owner.color,
              text: `${format.money(cents)} · ${format.share(share)}`,
              fraction: share / 100,
            }))}
          />
        </Column>
      ),
  );
}
