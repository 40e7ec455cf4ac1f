import { useLocalSearchParams } from 'expo-router';

export const useRouteId = () => useLocalSearchParams<{ id: string }>().id;
