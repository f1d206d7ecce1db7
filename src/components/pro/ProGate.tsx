import type { ReactNode } from 'react';
import { styled } from 'styled-components/native';

import { UnlockOffer } from './UnlockOffer';
import { useRootSelector } from '../../hooks/store';
import { useTranslation } from '../../i18n/useTranslation';
import { selectProOwned } from '../../store/selectors/household';
import { Inert } from '../common/Inert';
import { Layer } from '../common/layout';
import { Scroll } from '../common/scrolling';
import { SheetSurface } from '../common/Sheet';
import { Text } from '../common/Text';

/** Without Pro, shows a screen's content read-only behind the offer. The way back stays free. */
export function ProGate({ children }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const proOwned = useRootSelector(selectProOwned);
  return (
    <>
      <Content when={!proOwned}>{children}</Content>
      {!proOwned && (
        <Scrim>
          <SheetSurface>
            <Scroll>
              <Text variant="heading" role="heading">
                {t('pro.title')}
              </Text>
              <UnlockOffer />
            </Scroll>
          </SheetSurface>
        </Scrim>
      )}
    </>
  );
}

const Content = styled(Inert)`
  flex: 1;
`;

const Scrim = styled(Layer)`
  justify-content: flex-end;
  background-color: ${({ theme }) => theme.colors.scrim};
`;
