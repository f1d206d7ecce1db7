import { useState } from 'react';
import { View } from 'react-native';

import { PreviewSheet } from './PreviewSheet';
import { useScopeLabels } from './useScopeLabels';
import { listStartPayments, type ScopeOptions } from '../../budget/edits/scopes';
import { applyTermsEdit, getDefaultScope, type TermsEdit } from '../../budget/edits/termsEdit';
import type { Occurrence } from '../../budget/occurrences';
import { useTranslation } from '../../i18n/useTranslation';
import type { RecurringItem } from '../../types/item';
import { PressGuard } from '../common/PressGuard';
import { RadioRow } from '../common/RadioRow';
import { usePaymentPicker } from '../schedule/usePaymentPicker';

type ScopeName = 'default' | 'other' | 'postponed' | 'correction';

interface Selection {
  name: ScopeName;
  edited: RecurringItem;
  /** The payment that was picked for `other`. */
  start?: Occurrence;
}

interface Props {
  stored: RecurringItem;
  /** `stored` with the form's whole-item fields applied, and without the plans that `edit` replaces. */
  updated: RecurringItem;
  edit: TermsEdit;
  options: ScopeOptions;
  onClose(edited?: RecurringItem): void;
}

/** Asks which payments an edit applies to, and previews each answer. */
export function ScopeSheet({ stored, updated, edit, options, onClose }: Props) {
  const { t } = useTranslation();
  const pickPayment = usePaymentPicker();
  const [selection, setSelection] = useState<Selection>({
    name: options.preselected,
    edited: options[options.preselected] ?? options.default,
  });
  const { title, rows } = useScopeLabels(updated, edit, options, selection.start);

  async function pickStart() {
    const start = await pickPayment(
      t('editor.scope.pickTitle'),
      listStartPayments(updated, edit.shown),
      (selection.start ?? getDefaultScope(updated, edit)).key,
    );
    if (start) setSelection({ name: 'other', edited: applyTermsEdit(updated, edit, start), start });
  }

  const renderRow = (name: ScopeName, onPress: () => void) => (
    <RadioRow
      {...rows[name]}
      isSelected={selection.name === name}
      testID={`scope-${name}`}
      onPress={onPress}
    />
  );

  function renderOption(name: Exclude<ScopeName, 'other'>) {
    const edited = options[name];
    return edited && renderRow(name, () => setSelection({ name, edited }));
  }

  return (
    <PreviewSheet title={title} before={stored} after={selection.edited} onClose={onClose}>
      <View role="radiogroup" aria-label={title}>
        {renderOption('default')}
        {renderOption('postponed')}
        {options.hasOtherPayments && renderRow('other', pickStart)}
        {renderOption('correction')}
        {/* Another preview changes the sheet's height, which moves the rows. */}
        <PressGuard key={selection.name} />
      </View>
    </PreviewSheet>
  );
}
