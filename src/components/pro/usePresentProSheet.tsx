import { type ReactNode, useEffect } from 'react';

import { useRootSelector } from '../../hooks/store';
import { selectProOwned } from '../../store/selectors/household';
import { usePresent } from '../common/OverlayHost';

interface Props {
  children: ReactNode;
  onRefund(): void;
}

function RefundGuard({ children, onRefund }: Props) {
  const proOwned = useRootSelector(selectProOwned);
  useEffect(() => {
    if (!proOwned) onRefund();
  }, [proOwned, onRefund]);
  return children;
}

/** Like `usePresent`, for a sheet that requires Pro. A refund closes it without a result. */
export function usePresentProSheet(): ReturnType<typeof usePresent> {
  const present = usePresent();
  return (render) =>
    present((close) => <RefundGuard onRefund={close}>{render(close)}</RefundGuard>);
}
