import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FunctionComponent } from 'react';

export type TabParamList = {
  Cards: undefined;
  Books: undefined;
  Experts: undefined;
  MyCard: undefined;
  Settings: undefined;
};
export type TabName = keyof TabParamList;

/** Every route of the root stack. `routes/index.ts` declares them globally, so screens need not import one another. */
export type RootParamList = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export type ScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<RootParamList, Name>;

export interface RouteDefinition {
  /** The URL under `/app`. A parameter that the path does not name goes into the query string. */
  path: string;
  /** The sidebar entry that the screen belongs to. */
  tab?: TabName;
  component: FunctionComponent<never>;
  options?: NativeStackNavigationOptions;
}

export type RouteTable<ParamList> = Record<keyof ParamList, RouteDefinition>;
