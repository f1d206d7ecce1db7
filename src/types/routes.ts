import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Month } from './calendar';
import type { ItemKind, PaymentKey } from './item';
import type { Table } from './spreadsheet';

export type TabRoutes = {
  Home: undefined;
  Items: undefined;
  Analytics: undefined;
  More: undefined;
};

/** The More tab's menu, and the screens that it opens with the tab bar still showing. */
export type MoreRoutes = {
  Menu: undefined;
  Categories: undefined;
  People: undefined;
  FairSplit: undefined;
  Scenarios: undefined;
  Themes: undefined;
  Data: undefined;
  Licences: undefined;
};

/** Editors and details, stacked over the tabs. */
export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  QuickSetup: undefined;
  Spreadsheet: { tables: [Table, ...Table[]]; isPasted?: boolean };
  ItemEditor: {
    itemId?: string;
    copyOf?: string;
    kind?: ItemKind;
    month?: Month;
    paymentKey?: PaymentKey;
  };
  EntryDetail: { month: Month; entryId: string; paymentKey?: PaymentKey };
  ItemHistory: { itemId: string };
  ItemContract: { itemId: string };
  ItemLifecycle: { itemId: string };
  ItemEntries: { month: Month; itemId: string };
  CategoryEntries: { month: Month; categoryIds: string[]; isOther?: boolean };
  DeletedEntries: { month: Month };
  Insight: { month: Month; topic: 'due' | 'reserve' | 'changes' };
  Upcoming: { periodIndex: number };
  CategoryEditor: { categoryId: string };
  CategoryItems: { categoryId: string };
  Currency: undefined;
  Licence: { name: string };
  MonthList: undefined;
  ScenarioEditor: { scenarioId: string };
  ScenarioItemEditor: { scenarioId: string; adjustmentId?: string };
  Comparison: { scenarioId?: string };
  SharedItems: undefined;
  SettlementDetail: { month: Month };
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<StackRoutes, Name>;
