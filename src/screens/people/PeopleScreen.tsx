import { View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { getRowPosition, ListRow } from '../../components/common/ListRow';
import { Note } from '../../components/common/Note';
import { usePresent } from '../../components/common/OverlayHost';
import { StackedScreen } from '../../components/common/Screen';
import { Scroll } from '../../components/common/scrolling';
import { AddPersonButton } from '../../components/people/AddPersonButton';
import { PersonSheet } from '../../components/people/PersonSheet';
import { useRemovePerson } from '../../components/people/useRemovePerson';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectPeople, selectProOwned } from '../../store/selectors/household';
import { selectItemSummaries } from '../../store/selectors/items';

export function PeopleScreen() {
  const { t } = useTranslation();
  const present = usePresent();
  const remove = useRemovePerson();
  const people = useRootSelector(selectPeople);
  const isProOwned = useRootSelector(selectProOwned);
  const summaries = useRootSelector(selectItemSummaries);

  return (
    <StackedScreen title={t('people.title')}>
      <Scroll form>
        <Note>{t('people.note')}</Note>
        <View>
          {people.map((person, index) => (
            <ListRow
              key={person.id}
              position={getRowPosition(index, people.length)}
              icon="person"
              color={person.color}
              title={person.name}
              detail={t('common.itemCount', {
                count: summaries.filter(({ terms }) => terms.personId === person.id).length,
              })}
              testID="person-row"
              accessory={
                index > 0 && (
                  <IconButton
                    icon="trash-outline"
                    label={t('people.remove.title', { name: person.name })}
                    tone="expense"
                    testID="remove-person"
                    onPress={() => remove(person)}
                  />
                )
              }
              onPress={() =>
                present((close) => (
                  <PersonSheet title={t('people.edit')} person={person} onClose={close} />
                ))
              }
            />
          ))}
        </View>
        {people.length === 1 && <AddPersonButton />}
        {!isProOwned && <Note>{t('people.needsPro')}</Note>}
      </Scroll>
    </StackedScreen>
  );
}
