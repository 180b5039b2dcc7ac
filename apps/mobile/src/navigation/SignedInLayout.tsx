import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { OfflineNotice } from '../components';
import { CardBook } from '../components/cards/list/CardBook';
import { ScanDropZone } from '../components/scan/ScanDropZone';
import { useSelectedBook } from '../hooks/useSelectedBook';
import { createStyles, useIsDesktop } from '../theme';
import { ROUTES_BY_STAGE } from './routes';
import { Sidebar } from './Sidebar';
import { TABS } from './tabs';
import type { RootParamList, TabName } from './types';
import { ActiveTabContext } from './useGoBack';

type StackRoute = NavigationState['routes'][number] | undefined;

function getActiveTab(route: StackRoute): TabName {
  if (!route) return 'Cards';
  const tabName = ROUTES_BY_STAGE.signedIn[route.name]?.tab ?? getFocusedRouteNameFromRoute(route);
  return TABS.find(({ name }) => name === tabName)?.name ?? 'Cards';
}

function getOpenCardId(route: StackRoute): string | undefined {
  return route?.name === 'CardDetail' ? (route.params as RootParamList['CardDetail']).cardId : undefined;
}

/** Surrounds the stack. On desktop it adds the sidebar and the card list, which keeps its state across screens. */
export function SignedInLayout({ state, children }: PropsWithChildren<{ state: NavigationState }>): ReactElement {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { bookId } = useSelectedBook();
  const route = state.routes[state.index];
  const activeTab = getActiveTab(route);
  const openCardId = getOpenCardId(route);
  const isListVisible = openCardId !== undefined || (route?.name === 'Tabs' && activeTab === 'Cards');

  return (
    <ActiveTabContext value={activeTab}>
      <View style={styles.row}>
        {isDesktop && <Sidebar activeTab={activeTab} />}
        <View role="main" style={styles.fill}>
          {isDesktop && <OfflineNotice />}
          <View style={styles.row}>
            {isDesktop && (
              <View style={[styles.listPane, !isListVisible && styles.hidden]}>
                <CardBook isVisible={isListVisible} openCardId={openCardId} />
              </View>
            )}
            <View style={styles.fill}>{children}</View>
          </View>
        </View>
        <ScanDropZone bookId={bookId} />
      </View>
    </ActiveTabContext>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  listPane: { width: '38%', minWidth: 320, maxWidth: 440, borderRightWidth: 1, borderColor: colors.border },
  hidden: { display: 'none' },
}));
