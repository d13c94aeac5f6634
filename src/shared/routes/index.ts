import {useNavigation} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {Frame} from '../device';

export {useTabSelector} from './useTabSelector';

export type TabRoutes = Record<'Home' | 'Calendar' | 'Settings', undefined> & {
  /** A new `visit` clears the search and returns to Unused. */
  Vouchers: {visit: string} | undefined;
};

export type StackRoutes = {
  /** `retaking` opens the Add sheet over whichever tab is showing. */
  Tabs: {retaking: boolean} | undefined;
  Camera: undefined;
  Import: undefined;
  /** No item means manual entry. */
  Review: {itemId?: string};
  Voucher: {id: string};
  Edit: {id: string};
  Gift: {id: string};
  Photo: {
    photo: {name: string; aspect: number; crop: Frame | null; fingerprint: string | null};
    atTill?: boolean;
  };
  Alerts: undefined;
  /** The vouchers that a shared notification counts. */
  DueVouchers: {ids: string[]};
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export const useAppNavigation = () =>
  useNavigation<NativeStackNavigationProp<StackRoutes & TabRoutes>>();
