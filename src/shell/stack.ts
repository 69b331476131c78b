import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Routes } from '../features/common/routes';

export const Stack = createNativeStackNavigator<Routes>();
