import type { ReactNode } from 'react';

import { IconButton } from './IconButton';
import { Fill, Row } from './layout';

interface Props {
  backLabel: string;
  forwardLabel: string;
  canGoBack: boolean;
  canGoForward: boolean;
  children: ReactNode;
  onStep(by: -1 | 1): void;
}

/** ‹ something › */
export function Stepper(props: Props) {
  const { backLabel, forwardLabel, canGoBack, canGoForward, children, onStep } = props;
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={backLabel}
        disabled={!canGoBack}
        onPress={() => onStep(-1)}
      />
      <Fill>{children}</Fill>
      <IconButton
        icon="chevron-forward"
        label={forwardLabel}
        disabled={!canGoForward}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
