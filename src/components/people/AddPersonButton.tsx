import { PersonSheet } from './PersonSheet';
import { leastLikeColor } from '../../constants/colorMath';
import { useRootSelector } from '../../hooks/store';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../i18n/useTranslation';
import { selectFirstPerson } from '../../store/selectors/household';
import { Button } from '../common/Button';
import { usePresentProSheet } from '../pro/usePresentProSheet';
import { useRequirePro } from '../pro/useRequirePro';

export function AddPersonButton() {
  const { t } = useTranslation();
  const { newId } = useServices();
  const present = usePresentProSheet();
  const requirePro = useRequirePro();
  const first = useRootSelector(selectFirstPerson);

  async function add() {
    if (!(await requirePro())) return;
    const person = { id: newId(), name: '', color: leastLikeColor([first.color]), order: 2 };
    await present((close) => (
      <PersonSheet title={t('people.add')} person={person} onClose={close} />
    ));
  }

  return <Button icon="person-add" label={t('people.add')} testID="add-person" onPress={add} />;
}
