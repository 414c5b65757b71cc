import { lazy } from 'react';

// These screens, and the map, calendar and importers behind them, are loaded when first opened.
export const MapScreen = lazy(async () => ({ default: (await import('../screens/map/MapScreen')).MapScreen }));
export const AdjustPinScreen = lazy(async () => ({
  default: (await import('../screens/map/AdjustPinScreen')).AdjustPinScreen,
}));
export const NeedsPinScreen = lazy(async () => ({
  default: (await import('../screens/map/NeedsPinScreen')).NeedsPinScreen,
}));
export const CalendarScreen = lazy(async () => ({
  default: (await import('../screens/calendar/CalendarScreen')).CalendarScreen,
}));
export const PlanScreen = lazy(async () => ({ default: (await import('../screens/plans/PlanScreen')).PlanScreen }));
export const NewPlanScreen = lazy(async () => ({
  default: (await import('../screens/plans/NewPlanScreen')).NewPlanScreen,
}));
export const ImportScreen = lazy(async () => ({
  default: (await import('../screens/transfer/ImportScreen')).ImportScreen,
}));
export const BackupScreen = lazy(async () => ({
  default: (await import('../screens/transfer/BackupScreen')).BackupScreen,
}));
