import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens another order over this one. `navigate` would replace the open card's parameters. */
export function usePushOrderCard(): (orderId: string) => void {
  const navigation = useNavigation();
  return (orderId) => navigation.dispatch(StackActions.push('OrderCard', { orderId }));
}
