import { type FunctionComponent, memo } from 'react';

import type { ItemChoices } from './itemValues';
import type { ItemForm } from './useItemForm';

interface Props<Name extends keyof ItemChoices> {
  form: Pick<ItemForm, 'choose'> & { choices: Pick<ItemChoices, Name> };
}

/** Memoizes a field that reads only the choices in `names`, so that no other choice renders it. */
export function memoByChoices<Name extends keyof ItemChoices>(
  names: readonly Name[],
  Component: FunctionComponent<Props<Name>>,
) {
  return memo(Component, (previous, next) =>
    names.every((name) => previous.form.choices[name] === next.form.choices[name]),
  );
}
