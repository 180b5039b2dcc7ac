import { ScanScreen } from '../../screens/scan/ScanScreen';
import type { RouteTable } from '../types';

export type ScanParamList = {
  Scan: { bookId?: string; retakeCardId?: string } | undefined;
};

export const scanRoutes: RouteTable<ScanParamList> = {
  Scan: { path: 'scan', tab: 'Cards', component: ScanScreen },
};
