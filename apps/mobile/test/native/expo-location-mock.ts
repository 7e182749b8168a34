import { GRANTED_RESPONSE } from './expo-responses.ts';

const startedTaskNames = new Set<string>();

export const Accuracy = { BestForNavigation: 6 };
export const ActivityType = { Fitness: 3 };
export const getBackgroundPermissionsAsync = async () => GRANTED_RESPONSE;
export const getForegroundPermissionsAsync = async () => GRANTED_RESPONSE;
export const hasServicesEnabledAsync = async () => true;
export const hasStartedLocationUpdatesAsync = async (taskName: string) => startedTaskNames.has(taskName);
export const startLocationUpdatesAsync = async (taskName: string) => startedTaskNames.add(taskName);
export const stopLocationUpdatesAsync = async (taskName: string) => startedTaskNames.delete(taskName);
export const watchPositionAsync = async () => ({ remove() {} });
