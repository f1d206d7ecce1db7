import type { MoreRoutes, StackRoutes } from './routes';
import type { Theme } from '../constants/themes';

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes, MoreRoutes {}
  }
}
