import { memo, useEffect } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { SetupField } from './SetupField';
import { isFilled } from './setupRows';
import { SetupTiming } from './SetupTiming';
import type { SetupForm } from './useSetupForm';
import { radius, size, space } from '../../constants/tokens';
import { useFormat, useRootSelector } from '../../hooks/store';
import { useCategory } from '../../hooks/useCategory';
import { useTranslation } from '../../i18n/useTranslation';
import { selectDefaultCategoryId } from '../../store/selectors/categories';
import { createThemedStyles } from '../common/createThemedStyles';
import { Field } from '../common/Field';
import { Disc } from '../common/Icon';
import { Text } from '../common/Text';
import { useFontScale } from '../common/useFontScale';
import { useWindow } from '../common/WindowProvider';

const VALIDATED_FIELDS = ['name', 'amount', 'day', 'month', 'date'] as const;

/** Below this window width, at a font scale of 1, the name needs the icon's space. */
const MIN_WIDTH_WITH_ICON = 360;
/** The amount moves to its own line if the name would get less than this. */
const MIN_NAME_WIDTH = 112;
const AMOUNT_PADDING = 36;
const CHARACTER_WIDTH = 10;
const MIN_AMOUNT_LENGTH = 7;

/** The field grows with a long amount, so that it is never cut off. */
function getAmountWidth(amount: string, currencySign: string, fontScale: number): number {
  const characterCount = currencySign.length + Math.max(amount.length, MIN_AMOUNT_LENGTH);
  return AMOUNT_PADDING + characterCount * CHARACTER_WIDTH * fontScale;
}

interface Props {
  form: SetupForm;
  index: number;
}

/** A name and an amount. The interval and due day appear once the row is filled. */
export const SetupRow = memo(function SetupRow({ form, index }: Props) {
  const { control, trigger } = form;
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { width } = useWindow();
  const fontScale = useFontScale();
  const path = `rows.${index}` as const;
  // A plain subscription to `rows.1` matches by prefix, and so would also render for `rows.12`.
  const row = useWatch({ control, name: path, compute: (values) => ({ ...values }) });
  const fieldPaths = VALIDATED_FIELDS.map((field) => `${path}.${field}` as const);
  const errors = useFormState({ control, name: fieldPaths, exact: true }).errors.rows?.[index];
  const error = VALIDATED_FIELDS.map((field) => errors?.[field]).find(Boolean);
  const { color, icon } = useCategory(
    useRootSelector(
      (state) => row.presetCategoryId ?? selectDefaultCategoryId(state, row.name, row.kind),
    ),
  );

  // The form revalidates only the changed field, but each field's rule depends on the whole row.
  const hasError = !!error;
  useEffect(() => {
    if (hasError) void trigger(path);
  }, [hasError, row, trigger, path]);

  const isBlank = !row.presetCategoryId && !isFilled(row);
  const label = row.name.trim() || t(`setup.other.${row.kind}`);
  const nameWidth = MIN_NAME_WIDTH * fontScale;
  const amountWidth = getAmountWidth(row.amount, format.currencySign, fontScale);

  return (
    <View style={styles.card} testID="setup-row">
      <Field error={error?.message}>
        <View style={styles.line}>
          {width / fontScale >= MIN_WIDTH_WITH_ICON && (
            <Disc
              icon={isBlank ? 'add' : icon}
              color={isBlank ? undefined : color}
              size={size.rowDisc}
            />
          )}
          <View style={[styles.name, { width: nameWidth }]}>
            {row.presetCategoryId ? (
              <>
                <Text variant="row">{row.name}</Text>
                {!isFilled(row) && (
                  <Text variant="small" tone="secondary">
                    {format.frequency(row.template)}
                  </Text>
                )}
              </>
            ) : (
              <SetupField
                control={control}
                name={`${path}.name`}
                label={t(`setup.other.${row.kind}`)}
                placeholder={t('setup.otherName')}
                testID={`setup-name-${row.kind}`}
              />
            )}
          </View>
          <View style={[styles.amount, { width: amountWidth }]}>
            <SetupField
              control={control}
              name={`${path}.amount`}
              label={row.presetCategoryId ? label : t('setup.amountOf', { name: label })}
              inputMode="decimal"
              leading={
                <Text tone="secondary" aria-hidden style={styles.currencySign}>
                  {format.currencySign}
                </Text>
              }
              testID="setup-amount"
            />
          </View>
        </View>
        {isFilled(row) && <SetupTiming form={form} index={index} row={row} label={label} />}
      </Field>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    paddingVertical: 6,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  name: { flexGrow: 1, maxWidth: '100%' },
  amount: { maxWidth: '100%', marginLeft: 'auto' },
  currencySign: { flexShrink: 0 },
}));
