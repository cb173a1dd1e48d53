import type {ComponentType} from 'react';

/** The screen of each route. A screen reads its params with `useRouteParams`. */
export type RouteTable<Params> = Record<keyof Params, ComponentType>;
