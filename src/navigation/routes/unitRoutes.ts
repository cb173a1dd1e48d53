import {ManageUnitScreen} from '@screens/ManageUnitScreen/ManageUnitScreen';
import {UnitBoardScreen} from '@screens/UnitBoardScreen/UnitBoardScreen';
import {UnitScreen} from '@screens/UnitScreen/UnitScreen';
import type {RouteTable} from './routeTable';

export type UnitParams = {
  Unit: undefined;
  UnitBoard: undefined;
  ManageUnit: undefined;
};

export const unitRoutes: RouteTable<UnitParams> = {
  Unit: UnitScreen,
  UnitBoard: UnitBoardScreen,
  ManageUnit: ManageUnitScreen,
};
